import { getDefaultDeadline } from '@atiya/core/rules/challenges';
import {
  type Challenge,
  type ChallengeInput,
  challengeInputSchema,
} from '@atiya/core/schemas/challenge';
import { getCalendarMonth } from '@atiya/core/time/calendarMonth';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DateTimeField } from '@/components/form/DateTimeField';
import { TextField } from '@/components/form/TextField';
import { MonthField } from '@/features/challenges/MonthField';
import { PublishingEditorLayout } from '@/features/content/editor/PublishingEditorLayout';
import { usePublishingEditor } from '@/features/content/editor/usePublishingEditor';
import { ImageUploadField } from '@/features/images/ImageUploadField';

type Props = StaticScreenProps<{ challenge: Challenge } | undefined>;

function createEmptyChallenge(): ChallengeInput {
  const month = getCalendarMonth(new Date(), 'society');
  const deadline = getDefaultDeadline(month);
  return { month, deadline, goal: '', description: '', imageId: null, imageCredit: '' };
}

export function ChallengeEditorScreen({ route }: Props): ReactElement {
  const challenge = route.params?.challenge;
  const editor = usePublishingEditor({
    resource: 'challenges',
    itemName: 'challenge',
    savedItemId: challenge?.id,
    initialValues: challenge ?? createEmptyChallenge(),
    schema: challengeInputSchema,
  });

  return (
    <PublishingEditorLayout
      editor={editor}
      deleteMessage="Its entries are removed. Members keep their photos and journal entries."
    >
      <TextField
        name="goal"
        label="Goal"
        placeholder="What to observe or photograph"
        nextField="description"
      />
      <TextField name="description" label="Tips (optional)" multiline />
      <MonthField />
      <DateTimeField name="deadline" label="Deadline" zone="society" hint="In IST" />
      <ImageUploadField
        upload={editor.upload}
        isOptional
        captionFields={[{ name: 'imageCredit', label: 'Image credit' }]}
      />
    </PublishingEditorLayout>
  );
}
