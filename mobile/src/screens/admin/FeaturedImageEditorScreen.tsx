import { type FeaturedImage, featuredImageInputSchema } from '@atiya/core/schemas/featuredImage';
import { getCalendarDate } from '@atiya/core/time/timeZone';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { PublishingEditorLayout } from '@/features/content/editor/PublishingEditorLayout';
import { usePublishingEditor } from '@/features/content/editor/usePublishingEditor';
import { ImageUploadField } from '@/features/images/ImageUploadField';

const EMPTY_VALUES = { imageId: null, title: '', credit: '', sourceId: '' };

type Props = StaticScreenProps<{ image?: FeaturedImage }>;

export function FeaturedImageEditorScreen({ route }: Props): ReactElement {
  const { image } = route.params;
  const today = getCalendarDate(new Date(), 'society');
  const editor = usePublishingEditor({
    resource: 'featured-images',
    itemName: 'featured image',
    savedItemId: image?.id,
    initialValues: image ?? { ...EMPTY_VALUES, date: today },
    schema: featuredImageInputSchema,
  });

  return (
    <PublishingEditorLayout editor={editor}>
      <ImageUploadField upload={editor.upload} />
      <TextField name="title" label="Title" nextField="credit" />
      <TextField
        name="credit"
        label="Credit"
        hint="Who made it, and its licence: “ESO · CC BY 4.0”."
        nextField="sourceId"
      />
      <TextField
        name="sourceId"
        label="Source reference (optional)"
        hint="Its name or number in the archive that it came from."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DateField
        name="date"
        label="Date"
        hint="The latest comes first. It stays hidden until this date."
      />
    </PublishingEditorLayout>
  );
}
