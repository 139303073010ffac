import { type Thread, threadInputSchema } from '@atiya/core/schemas/thread';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { useSaveThread } from '@/features/discussions/threadQueries';
import { useCloseScreen } from '@/hooks/useCloseScreen';

type Props = StaticScreenProps<{ thread: Thread } | undefined>;

export function ThreadEditorScreen({ route }: Props): ReactElement {
  const closeScreen = useCloseScreen();
  const thread = route.params?.thread;
  const form = useForm({
    initialValues: { title: thread?.title ?? '', body: thread?.body ?? '' },
    schema: threadInputSchema,
    onSubmit: useSaveThread(thread?.id).submit,
    onSuccess: () => closeScreen(thread ? 'Thread saved' : 'Thread posted'),
  });

  return (
    <FormScreenLayout
      eyebrow="Discussions"
      title={thread ? 'Edit thread' : 'New thread'}
      form={form}
      submitLabel={thread ? 'Save changes' : 'Post thread'}
    >
      <TextField
        name="title"
        label="Title"
        placeholder="Your question or topic"
        nextField="body"
        autoFocus={!thread}
      />
      <TextField
        name="body"
        label="Message"
        hint="Verified members see this with your name. Leave out phone numbers and home addresses."
        multiline
      />
    </FormScreenLayout>
  );
}
