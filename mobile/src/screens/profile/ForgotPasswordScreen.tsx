import { resetRequestSchema } from '@atiya/core/schemas/auth';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { useForm } from '@/components/form/useForm';
import { EmailField } from '@/features/account/AccountFields';
import { requestResetCode } from '@/features/account/accountRequests';

type Props = StaticScreenProps<{ email: string }>;

export function ForgotPasswordScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const form = useForm({
    initialValues: route.params,
    schema: resetRequestSchema,
    async onSubmit({ email }) {
      await requestResetCode(email);
      return email;
    },
    onSuccess(email) {
      if (navigation.isFocused()) navigation.navigate('ResetPassword', { email });
    },
    confirmsDiscard: false,
  });

  return (
    <FormScreenLayout
      form={form}
      eyebrow="Your account"
      title="Forgot password"
      subtitle="We will email you a code, so that you can choose a new one."
      submitLabel="Send code"
    >
      <EmailField
        submitsForm
        hint="This also returns your account to you if someone else signed up with your address."
      />
    </FormScreenLayout>
  );
}
