import { requestConfirmation } from '@/state/confirmationStore';
import { showToast } from '@/state/toastStore';

import { useBlockMember } from './blockQueries';

type BlockRequest = { memberId: string; memberName: string | null; onBlocked?: () => void };

/** Returns a function that asks for confirmation, then blocks a member. */
export function useBlockAction(): (request: BlockRequest) => void {
  const blockMutation = useBlockMember();

  return ({ memberId, memberName, onBlocked }) =>
    requestConfirmation({
      title: `Block ${memberName ?? 'this member'}?`,
      message:
        'You will not see their threads, replies or photos, and they are not told. You can undo this from Discussions, under Blocked members.',
      confirmLabel: 'Block',
      onConfirm: () =>
        blockMutation.run(memberId, () => {
          showToast('Member blocked');
          onBlocked?.();
        }),
    });
}
