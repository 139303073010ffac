import { type Spot, spotInputSchema } from '@atiya/core/schemas/spot';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { CoordinateField } from '@/components/form/CoordinateField';
import { DeleteButton } from '@/components/form/DeleteButton';
import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { TextField } from '@/components/form/TextField';
import { useAdminEditor } from '@/components/form/useAdminEditor';
import { BORTLE_VALUES } from '@/features/spots/bortleClasses';
import { BortleScale } from '@/features/spots/BortleScale';
import { parseNumberInput } from '@/utils/parseNumberInput';

const BORTLE_OPTIONS = BORTLE_VALUES.map((value) => ({ value, label: String(value) }));

type Props = StaticScreenProps<{ spot?: Spot }>;

export function SpotEditorScreen({ route }: Props): ReactElement {
  const { spot } = route.params;
  const { form, deleteMutation } = useAdminEditor({
    resource: 'spots',
    itemName: 'spot',
    savedItemId: spot?.id,
    initialValues: {
      name: spot?.name ?? '',
      lat: String(spot?.lat ?? ''),
      lng: String(spot?.lng ?? ''),
      bortle: spot?.bortle ?? null,
      notes: spot?.notes ?? '',
    },
    schema: spotInputSchema,
    toInput: (values) => ({
      ...values,
      lat: parseNumberInput(values.lat),
      lng: parseNumberInput(values.lng),
    }),
  });

  return (
    <FormScreenLayout
      eyebrow="Admin"
      title={spot ? 'Edit spot' : 'New spot'}
      form={form}
      submitLabel="Save spot"
    >
      <TextField name="name" label="Name" autoCapitalize="words" nextField="lat" />
      <CoordinateField
        name="lat"
        label="Latitude"
        hint="Degrees north. Imphal is 24.817."

        nextField="lng"
      />
      <CoordinateField
        name="lng"
        label="Longitude"
        hint="Degrees east. Imphal is 93.937."

        nextField="notes"
      />
      <TextField
        name="notes"
        label="Access notes"
        hint="The road, the walk, permissions and safety. Say so if the Bortle class is an estimate."
        multiline
      />
      <ChoiceField name="bortle" label="Bortle class" options={BORTLE_OPTIONS} />
      {form.values.bortle !== null && <BortleScale bortle={form.values.bortle} />}
      {spot && (
        <DeleteButton itemName="spot" itemId={spot.id} mutation={deleteMutation} form={form} />
      )}
    </FormScreenLayout>
  );
}
