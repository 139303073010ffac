import { signUpSchema } from '@atiya/core/schemas/auth';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { SwitchField } from '@/components/form/SwitchField';
import { useForm } from '@/components/form/useForm';
import { RowGroup } from '@/components/RowGroup';
import { type LabelledAction, TextButton } from '@/components/TextButton';
import { EmailField, NameField, NewPasswordField } from '@/features/account/AccountFields';
import { signUp } from '@/features/account/accountRequests';
import { useCloseAuthScreens } from '@/features/account/useCloseAuthScreens';
import { ApiError } from '@/services/ApiError';

const signUpFormSchema = signUpSchema.extend({
  hasAcceptedTerms: z.literal(true, 'Accept these to create your account'),
});

export function SignUpScreen(): ReactElement {
  const navigation = useNavigation();
  const closeAuthScreens = useCloseAuthScreens();
  const form = useForm({
    initialValues: { name: '', email: '', password: '', hasAcceptedTerms: false },
    schema: signUpFormSchema,
    onSubmit: signUp,
    onSuccess: (member) => closeAuthScreens(member.emailVerified ? undefined : 'VerifyEmail'),
    // A password reset or an application that starts here closes this screen when it ends.
    confirmsDiscard: false,
  });

  const { name, email } = form.values;
  const actionsByErrorCode: Record<string, LabelledAction> = {
    NO_APPLICATION: {
      label: 'Apply',
      onPress: () => navigation.navigate('Apply', { name, email }),
    },
    ACCOUNT_EXISTS: {
      label: 'Reset',
      onPress: () => navigation.navigate('ForgotPassword', { email }),
    },
  };
  const recoveryAction =
    form.status instanceof ApiError ? actionsByErrorCode[form.status.code] : undefined;

  return (
    <FormScreenLayout
      form={form}
      eyebrow="Membership"
      title="Sign up"
      subtitle="Use the email address on your approved application."
      submitLabel="Create account"
      recoveryAction={recoveryAction}
    >
      <NameField nextField="email" hint="Shown beside your posts and photos." />
      <EmailField nextField="password" />
      <NewPasswordField returnKeyType="done" />
      <RowGroup>
        <SwitchField
          name="hasAcceptedTerms"
          label="I accept the privacy notice and community rules"
        />
        <TextButton
          label="Read the notice and rules"
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </RowGroup>
    </FormScreenLayout>
  );
}
