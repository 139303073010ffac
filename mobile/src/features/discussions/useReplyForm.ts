import type { Post } from '@atiya/core/schemas/post';
import { type ReplyInput, replyInputSchema } from '@atiya/core/schemas/reply';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { type Form, useForm } from '@/components/form/useForm';
import { showToast } from '@/state/toastStore';

import { useCreateReply } from './replyQueries';

export function useReplyForm(threadId: string, onPosted: (reply: Post) => void): Form<ReplyInput> {
  const navigation = useNavigation();
  const creation = useCreateReply(threadId);
  // The id changes only after a success, so a retry cannot post the reply twice.
  const [replyId, setReplyId] = useState(randomUUID);

  const form: Form<ReplyInput> = useForm({
    initialValues: { body: '' },
    schema: replyInputSchema,
    onSubmit: (input) => creation.submit({ id: replyId, ...input }),
    onSuccess(reply) {
      setReplyId(randomUUID());
      form.resetForm();
      if (navigation.isFocused()) Keyboard.dismiss();
      showToast('Reply posted');
      onPosted(reply);
    },
  });
  return form;
}
