import { getDefaultDeadline } from '@atiya/core/rules/challenges';
import {
  type Challenge,
  type ChallengeInput,
  challengeInputSchema,
} from '@atiya/core/schemas/challenge';
import { getCalendarMonth } from '@atiya/core/time/calendarMonth';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DateTimeField } from '@/components/form/DateTimeField';
import { DeleteButton } from '@/components/form/DeleteButton';
import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { CHALLENGE_QUERY_KEYS } from '@/features/challenges/challengeQueries';
import { MonthField } from '@/features/challenges/MonthField';
import { useEditorMutations } from '@/hooks/useEditorMutations';
import { showToast } from '@/state/toastStore';

type Props = StaticScreenProps<{ challenge: Challenge } | undefined>;

function createEmptyChallenge(): ChallengeInput {
  const month = getCalendarMonth(new Date(), 'society');
  const deadline = getDefaultDeadline(month);
  return { month, deadline, goal: '', description: '', imageId: null, imageCredit: '' };
}

export function ChallengeEditorScreen({ route }: Props): ReactElement {
  const challenge = route.params?.challenge;
  const navigation = useNavigation();
  const { saveMutation, deleteMutation } = useEditorMutations<ChallengeInput>(
    '/admin/challenges',
    challenge?.id,
    CHALLENGE_QUERY_KEYS,
  );
  const form = useForm({
    initialValues: challenge ?? createEmptyChallenge(),
    schema: challengeInputSchema,
    onSubmit: saveMutation.submit,
    onSuccess() {
      showToast('The challenge was saved');
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <FormScreenLayout
      eyebrow="Admin"
      title={challenge ? 'Edit challenge' : 'New challenge'}
      form={form}
      submitLabel="Save challenge"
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
