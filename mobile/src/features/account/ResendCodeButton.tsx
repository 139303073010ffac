import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useApiMutation } from '@/hooks/useApiMutation';
import { showToast } from '@/state/toastStore';

import { type CodePurpose, useCodeCooldownSeconds } from './codeCooldownStore';
import { CURRENT_MEMBER_KEY } from './useMemberRefresh';

type Props = { purpose: CodePurpose; requestCode: () => Promise<void> };

export function ResendCodeButton({ purpose, requestCode }: Props): ReactElement {
  const cooldownSeconds = useCodeCooldownSeconds(purpose);
  // The email may have been verified on another phone.
  const mutation = useApiMutation(requestCode, [CURRENT_MEMBER_KEY]);

  return (
    <Button
      label={cooldownSeconds > 0 ? `Resend code in ${cooldownSeconds} s` : 'Resend code'}
      variant="outlined"
      icon="mail-outline"
      isDisabled={cooldownSeconds > 0}
      isLoading={mutation.isPending}
      onPress={() => mutation.run(undefined, () => showToast('Check your email for the new code'))}
    />
  );
}
