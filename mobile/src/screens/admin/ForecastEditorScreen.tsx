import { IMPHAL } from '@atiya/core/geography/coordinates';
import { forecastInputSchema } from '@atiya/core/schemas/conditions';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { useForm } from '@/components/form/useForm';
import { TextButton } from '@/components/TextButton';
import {
  findFirstNightDate,
  type ForecastValues,
  listDraftHours,
  listNightOptions,
} from '@/features/conditions/forecastForm';
import { ForecastHoursField } from '@/features/conditions/ForecastHoursField';
import { ForecastSitesField } from '@/features/conditions/ForecastSitesField';
import { useForecastSave } from '@/features/conditions/useForecastMutations';
import { useSpots } from '@/features/spots/useSpots';
import { showToast } from '@/state/toastStore';
import { formatCount } from '@/utils/formatCount';

const IMPHAL_OPTION = {
  id: 'imphal',
  name: 'Imphal',
  lat: IMPHAL.latitudeDegrees,
  lng: IMPHAL.longitudeDegrees,
};

export function ForecastEditorScreen(): ReactElement {
  const navigation = useNavigation();
  const forecastSave = useForecastSave();
  const sites = [IMPHAL_OPTION, ...(useSpots().data ?? [])];
  // Fixed, so that no row disappears while the admin is typing.
  const [openedAt] = useState(() => new Date());
  const firstNightDate = useMemo(() => findFirstNightDate(openedAt), [openedAt]);

  const form = useForm({
    initialValues: { siteIds: [IMPHAL_OPTION.id], nightDate: firstNightDate, cells: {} },
    schema: forecastInputSchema,
    toInput: (values: ForecastValues) => ({
      sites: sites.filter(({ id }) => values.siteIds.includes(id)),
      hours: listDraftHours(values, openedAt),
    }),
    onSubmit: forecastSave.submit,
    onSuccess({ siteCount }) {
      showToast(`Forecast saved for ${formatCount(siteCount, 'site')}`);
      navigation.goBack();
    },
  });

  return (
    <FormScreenLayout
      eyebrow="Admin"
      title="Forecast"
      titleAccessory={
        <TextButton label="Import CSV" onPress={() => navigation.navigate('ForecastImport')} />
      }
      form={form}
      submitLabel="Save forecast"
    >
      <ChoiceField name="nightDate" label="Night" options={listNightOptions(firstNightDate)} />
      <ForecastSitesField sites={sites} />
      <ForecastHoursField hours={listDraftHours(form.values, openedAt)} />
    </FormScreenLayout>
  );
}
