import { type Digest, digestInputSchema } from '@atiya/core/schemas/digest';
import { getCalendarDate } from '@atiya/core/time/timeZone';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { PublishingEditorLayout } from '@/features/content/editor/PublishingEditorLayout';
import { usePublishingEditor } from '@/features/content/editor/usePublishingEditor';
import { ImageUploadField } from '@/features/images/ImageUploadField';

type Props = StaticScreenProps<{ digest?: Digest }>;

export function DigestEditorScreen({ route }: Props): ReactElement {
  const { digest } = route.params;
  const today = getCalendarDate(new Date(), 'society');
  const editor = usePublishingEditor({
    resource: 'digests',
    itemName: 'digest',
    savedItemId: digest?.id,
    initialValues: digest ?? { date: today, title: '', body: '', imageId: null, imageCredit: '' },
    schema: digestInputSchema,
  });

  return (
    <PublishingEditorLayout editor={editor}>
      <DateField
        name="date"
        label="Date"
        hint="You can write ahead: it stays hidden until this date begins in India."
      />
      <TextField name="title" label="Title" nextField="body" />
      <TextField name="body" label="Text" hint="Two or three sentences read best." multiline />
      <ImageUploadField
        upload={editor.upload}
        isOptional
        captionFields={[{ name: 'imageCredit', label: 'Image credit' }]}
      />
    </PublishingEditorLayout>
  );
}
