import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { useDevice } from '@/device/DeviceContext';
import { requestConfirmation } from '@/state/confirmationStore';
import { countDrafts } from '@/state/journalDraftStore';
import { formatCount } from '@/utils/formatCount';

import { signOut } from './accountRequests';

type Props = { memberId: string };

export function SignOutRow({ memberId }: Props): ReactElement {
  const { files } = useDevice();

  function confirmSignOut(): void {
    const draftCount = countDrafts(memberId);
    requestConfirmation({
      title: 'Sign out?',
      message:
        draftCount > 0
          ? `You have ${formatCount(draftCount, 'unsaved journal draft')} on this phone, which signing out discards.`
          : 'Your saved data and event reminders are cleared from this phone. Signing in again needs internet.',
      confirmLabel: draftCount > 0 ? 'Discard and sign out' : 'Sign out',
      onConfirm: () => signOut(memberId, files),
    });
  }

  return (
    <ListRow icon="log-out-outline" title="Sign out" trailing={null} onPress={confirmSignOut} />
  );
}
