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
import { DeleteButton } from '@/components/form/DeleteButton';
import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { TextField } from '@/components/form/TextField';
import { useAdminEditor } from '@/components/form/useAdminEditor';
import { MonthField } from '@/features/challenges/MonthField';
import { ImageUploadField } from '@/features/images/ImageUploadField';
import { useImageUpload } from '@/features/images/useImageUpload';

type Props = StaticScreenProps<{ challenge: Challenge } | undefined>;

function createEmptyChallenge(): ChallengeInput {
  const month = getCalendarMonth(new Date(), 'society');
  const deadline = getDefaultDeadline(month);
  return { month, deadline, goal: '', description: '', imageId: null, imageCredit: '' };
}

export function ChallengeEditorScreen({ route }: Props): ReactElement {
  const challenge = route.params?.challenge;
  const upload = useImageUpload();
  const { form, deleteMutation } = useAdminEditor({
    resource: 'challenges',
    itemName: 'challenge',
    savedItemId: challenge?.id,
    initialValues: challenge ?? createEmptyChallenge(),
    schema: challengeInputSchema,
  });

  return (
    <FormScreenLayout
      eyebrow="Admin"
      title={challenge ? 'Edit challenge' : 'New challenge'}
      form={form}
      submitLabel="Save challenge"
      isSubmitDisabled={upload.isPending}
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
        upload={upload}
        isOptional
        captionFields={[{ name: 'imageCredit', label: 'Image credit' }]}
      />
      {challenge && (
        <DeleteButton
          itemName="challenge"
          itemId={challenge.id}
          mutation={deleteMutation}
          form={form}
          message="Its entries are removed. Members keep their photos and journal entries."
        />
      )}
    </FormScreenLayout>
  );
}
