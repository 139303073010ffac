import type { Member } from '@atiya/core/schemas/member';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useDevice } from '@/device/DeviceContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { requestConfirmation } from '@/state/confirmationStore';
import { showToast } from '@/state/toastStore';

import { deleteAccount } from './accountRequests';
import { describeAccountDeletion } from './memberText';

type Props = { member: Member };

export function DeleteAccountButton({ member }: Props): ReactElement {
  const { files } = useDevice();
  const mutation = useApiMutation(() => deleteAccount(member.id, files), []);

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete your account?',
      message: describeAccountDeletion(member),
      confirmLabel: 'Delete my account',
      onConfirm: () => mutation.run(undefined, () => showToast('Your account was deleted')),
    });
  }

  return (
    <Button
      label="Delete account"
      variant="destructive"
      isLoading={mutation.isPending}
      onPress={confirmDeletion}
    />
  );
}
