import type { ReactElement } from 'react';

import { VerifiedMemberGuard } from '@/features/account/VerifiedMemberGuard';
import { ThreadList } from '@/features/discussions/ThreadList';

export function DiscussionsScreen(): ReactElement {
  return (
    <VerifiedMemberGuard title="Discussions">
      <ThreadList />
    </VerifiedMemberGuard>
  );
}
