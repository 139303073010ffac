import { MAX_CODES_PER_DAY } from '@atiya/core/rules/accountLimits';
import { passwordResetSchema } from '@atiya/core/schemas/auth';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { useForm } from '@/components/form/useForm';
import { NewPasswordField } from '@/features/account/AccountFields';
import { requestResetCode } from '@/features/account/accountRequests';
import { CodeField } from '@/features/account/CodeField';
import { ResendCodeButton } from '@/features/account/ResendCodeButton';
import { useCloseAuthScreens } from '@/features/account/useCloseAuthScreens';
import { usePasswordReset } from '@/features/account/usePasswordRequests';
import { showToast } from '@/state/toastStore';

type Props = StaticScreenProps<{ email: string }>;

export function ResetPasswordScreen({ route }: Props): ReactElement {
  const { email } = route.params;
  const closeAuthScreens = useCloseAuthScreens();
  const resetPassword = usePasswordReset();
  const form = useForm({
    initialValues: { email, code: '', password: '' },
    schema: passwordResetSchema,
    onSubmit: resetPassword,
    onSuccess() {
      showToast('Your new password is set');
      closeAuthScreens();
    },
    confirmsDiscard: false,
  });

  return (
    <FormScreenLayout
      form={form}
      eyebrow="Your account"
      title="Reset password"
      subtitle={`If ${email} has an account, a code is on its way.`}
      submitLabel="Save and sign in"
    >
      <CodeField />
      <NewPasswordField label="New password" submitsForm />
      <ResendCodeButton purpose="reset" requestCode={() => requestResetCode(email)} />
      <AppText variant="caption">
        An address gets at most {MAX_CODES_PER_DAY} codes a day. A reset signs you out on every
        other phone.
      </AppText>
    </FormScreenLayout>
  );
}
