import { type ReplyInput, replyInputSchema } from '@atiya/core/schemas/reply';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { type Form, useForm } from '@/components/form/useForm';
import { showToast } from '@/state/toastStore';

import { useCreateReply } from './replyQueries';

export function useReplyForm(threadId: string, onPosted: () => void): Form<ReplyInput> {
  const createReply = useCreateReply(threadId);
  // The id changes only after a success, so a retry cannot post the reply twice.
  const [replyId, setReplyId] = useState(randomUUID);

  const form: Form<ReplyInput> = useForm({
    initialValues: { body: '' },
    schema: replyInputSchema,
    onSubmit: (input) => createReply.submit({ id: replyId, ...input }),
    onSuccess() {
      setReplyId(randomUUID());
      form.resetForm();
      Keyboard.dismiss();
      showToast('Reply posted');
      onPosted();
    },
  });
  return form;
}
