import type { Member } from '@atiya/core/schemas/member';
import type { ReactElement } from 'react';

import { AppDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { StatRow } from '@/components/StatRow';
import { requestConfirmation } from '@/state/confirmationStore';
import { useMember } from '@/state/sessionStore';
import { showToast } from '@/state/toastStore';

import { createMemberStats, describeAccountDeletion } from '../account/memberText';
import { listMemberActions, type MemberAction } from './memberActions';
import { useDeleteMember, useUpdateMember } from './memberQueries';

type Props = { member: Member; onDismiss: () => void };

export function MemberDialog({ member, onDismiss }: Props): ReactElement {
  const isOwnAccount = useMember()?.id === member.id;
  const update = useUpdateMember(member.id);
  const deletion = useDeleteMember(member.id);

  function confirmAction(action: MemberAction): void {
    onDismiss();
    requestConfirmation({
      title: member.name,
      message: action.consequence,
      confirmLabel: action.label,
      isDestructive: action.isDestructive,
      onConfirm: () => update.run(action.change, () => showToast(action.successMessage)),
    });
  }

  function confirmDeletion(): void {
    onDismiss();
    requestConfirmation({
      title: `Delete the account of ${member.name}?`,
      message: describeAccountDeletion(member),
      confirmLabel: 'Delete',
      onConfirm: () => deletion.run(undefined, () => showToast('The account was deleted')),
    });
  }

  return (
    <AppDialog title={member.name} onDismiss={onDismiss}>
      <AppText selectable>{member.email}</AppText>
      <StatRow stats={createMemberStats(member)} />
      {listMemberActions(member).map((action) => (
        <Button
          key={action.label}
          label={action.label}
          variant="outlined"
          onPress={() => confirmAction(action)}
        />
      ))}
      {!isOwnAccount && (
        <Button label="Delete account" variant="destructive" onPress={confirmDeletion} />
      )}
      <Button label="Close" variant="plain" onPress={onDismiss} />
    </AppDialog>
  );
}
