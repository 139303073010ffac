import { formatInstant } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { ListRow } from '@/components/ListRow';
import { TextButton } from '@/components/TextButton';
import { VerifiedMemberGuard } from '@/features/account/VerifiedMemberGuard';
import { useBlockedMembers, useUnblockMember } from '@/features/discussions/blockQueries';
import { showToast } from '@/state/toastStore';

export function BlockedMembersScreen(): ReactElement {
  const query = useBlockedMembers();
  const unblockMutation = useUnblockMember();

  return (
    <VerifiedMemberGuard title="Blocked members">
      <ListScreenLayout
        eyebrow="Discussions"
        title="Blocked members"
        subtitle="You do not see their threads, replies or photos."
        isGrouped
        query={query}
        items={query.data}
        renderItem={({ id, name, blockedAt }) => (
          <ListRow
            title={name}
            subtitle={`Blocked ${formatInstant(blockedAt, 'date', 'device')}`}
            trailing={
              <TextButton
                label="Unblock"
                accessibilityLabel={`Unblock ${name}`}
                onPress={() => unblockMutation.run(id, () => showToast('Member unblocked'))}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="people-outline"
            title="Nobody is blocked"
            message="To block a member, open the options on one of their posts."
          />
        }
      />
    </VerifiedMemberGuard>
  );
}
