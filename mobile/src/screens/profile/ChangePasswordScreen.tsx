import { passwordChangeSchema } from '@atiya/core/schemas/auth';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { useForm } from '@/components/form/useForm';
import { TextButton } from '@/components/TextButton';
import { NewPasswordField, PasswordField } from '@/features/account/AccountFields';
import { usePasswordChange } from '@/features/account/usePasswordRequests';
import { useMember } from '@/state/sessionStore';
import { useCloseScreen } from '@/hooks/useCloseScreen';

export function ChangePasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const email = useMember()?.email ?? '';
  const changePassword = usePasswordChange();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: passwordChangeSchema,
    confirmsDiscard: false,
    onSubmit: changePassword,
    onSuccess: () => closeScreen('Your password was changed'),
  });

  return (
    <FormScreenLayout
      form={form}
      eyebrow="Your account"
      title="Change password"
      subtitle="This signs you out on every other phone."
      submitLabel="Save password"
    >
      <PasswordField name="currentPassword" label="Current password" nextField="newPassword" />
      <NewPasswordField name="newPassword" label="New password" submitsForm />
      <TextButton
        label="Forgot password"
        onPress={() => navigation.dispatch(StackActions.replace('ForgotPassword', { email }))}
      />
    </FormScreenLayout>
  );
}
