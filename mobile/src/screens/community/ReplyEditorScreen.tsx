import type { Post } from '@atiya/core/schemas/post';
import { replyInputSchema } from '@atiya/core/schemas/reply';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { useUpdateReply } from '@/features/discussions/replyQueries';
import { useCloseScreen } from '@/hooks/useCloseScreen';

type Props = StaticScreenProps<{ reply: Post }>;

export function ReplyEditorScreen({ route }: Props): ReactElement {
  const closeScreen = useCloseScreen();
  const { id, body } = route.params.reply;
  const form = useForm({
    initialValues: { body },
    schema: replyInputSchema,
    onSubmit: useUpdateReply(id).submit,
    onSuccess: () => closeScreen('Reply saved'),
  });

  return (
    <FormScreenLayout
      eyebrow="Discussions"
      title="Edit reply"
      form={form}
      submitLabel="Save changes"
    >
      <TextField name="body" label="Reply" multiline autoFocus />
    </FormScreenLayout>
  );
}
