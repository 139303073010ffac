import { signInSchema } from '@atiya/core/schemas/auth';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { FormProvider } from '@/components/form/FormProvider';
import { SubmitControls } from '@/components/form/SubmitControls';
import { useForm } from '@/components/form/useForm';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { NEEDS_INTERNET_MESSAGE } from '@/services/ApiError';
import { spacing } from '@/theme/tokens';

import { EmailField, PasswordField } from './AccountFields';
import { signIn } from './accountRequests';

type Props = { onSignedIn?: () => void };

export function SignInCard({ onSignedIn }: Props): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    onSubmit: signIn,
    onSuccess: () => onSignedIn?.(),
    confirmsDiscard: false,
  });

  return (
    <Card isEmphasized style={styles.card}>
      <FormProvider form={form}>
        <EmailField nextField="password" />
        <PasswordField submitsForm={isOnline} />
        {!isOnline && <Notice icon="cloud-offline-outline" message={NEEDS_INTERNET_MESSAGE} />}
        <SubmitControls form={form} submitLabel="Sign in" isSubmitDisabled={!isOnline} />
      </FormProvider>
      <TextButton
        label="Forgot password"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.small },
});
