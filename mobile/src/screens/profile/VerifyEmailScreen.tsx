import { CODE_LENGTH } from '@atiya/core/rules/accountLimits';
import { verificationSchema } from '@atiya/core/schemas/auth';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { useForm } from '@/components/form/useForm';
import { requestVerificationCode, verifyEmail } from '@/features/account/accountRequests';
import { CodeField } from '@/features/account/CodeField';
import { ResendCodeButton } from '@/features/account/ResendCodeButton';
import { useCloseAuthScreens } from '@/features/account/useCloseAuthScreens';
import { useMember } from '@/state/sessionStore';
import { showToast } from '@/state/toastStore';

export function VerifyEmailScreen(): ReactElement {
  const member = useMember();
  const closeAuthScreens = useCloseAuthScreens();
  const form = useForm({
    initialValues: { code: '' },
    schema: verificationSchema,
    onSubmit: ({ code }) => verifyEmail(code),
    onSuccess: () => showToast('Your email is verified. Welcome!'),
    confirmsDiscard: false,
  });

  // On a phone, `submitForm` sees new values only after Formik's effects, which a child's precede.
  const { values, submitForm } = form;
  useEffect(() => {
    if (values.code.length === CODE_LENGTH) void submitForm();
  }, [values.code, submitForm]);

  // Follows the session, which a refresh also updates after a lost response.
  const handleVerified = useEffectEvent(() => closeAuthScreens());
  useEffect(() => {
    if (member?.emailVerified) handleVerified();
  }, [member?.emailVerified]);

  return (
    <FormScreenLayout
      form={form}
      eyebrow="One last step"
      title="Verify Email"
      subtitle={`Enter the code sent to ${member?.email ?? 'your email address'}.`}
      submitLabel="Verify"
    >
      <CodeField />
      <ResendCodeButton purpose="verification" requestCode={requestVerificationCode} />
    </FormScreenLayout>
  );
}
