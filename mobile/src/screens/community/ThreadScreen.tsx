import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { VerifiedMemberGuard } from '@/features/account/VerifiedMemberGuard';
import { ReplyComposer } from '@/features/discussions/ReplyComposer';
import { ThreadView } from '@/features/discussions/ThreadView';
import { useReplyForm } from '@/features/discussions/useReplyForm';
import { useReplyList } from '@/features/discussions/useReplyList';

type Props = StaticScreenProps<{ threadId: string }>;

export function ThreadScreen({ route }: Props): ReactElement {
  const { threadId } = route.params;
  const { showReply, ...listProps } = useReplyList(threadId);
  // The form is outside the guard, so that its text survives an expired session.
  const form = useReplyForm(threadId, showReply);

  return (
    <VerifiedMemberGuard title="Discussions">
      <ThreadView {...listProps} composer={<ReplyComposer form={form} />} />
    </VerifiedMemberGuard>
  );
}
