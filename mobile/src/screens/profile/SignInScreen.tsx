import { emailSchema } from '@atiya/core/schemas/fields';
import type { Session } from '@atiya/core/schemas/member';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { publicClient } from '@/services/apiClients';
import { setSession } from '@/state/sessionStore';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password') }),
    onSubmit: (credentials) => publicClient.post<Session>('/auth/login', credentials),
    onSuccess({ data }) {
      setSession(data);
      navigation.goBack();
    },
  });

  return (
    <FormScreenLayout form={form} eyebrow="Members" title="Sign in" submitLabel="Sign in">
      <TextField name="email" label="Email" inputMode="email" nextField="password" />
      <TextField name="password" label="Password" secureTextEntry submitsForm />
    </FormScreenLayout>
  );
}
