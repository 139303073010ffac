import type { Post } from '@atiya/core/schemas/post';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import type { FlatList } from 'react-native';

import { VerifiedMemberGuard } from '@/features/account/VerifiedMemberGuard';
import { ReplyComposer } from '@/features/discussions/ReplyComposer';
import { ThreadView } from '@/features/discussions/ThreadView';
import { useReplyForm } from '@/features/discussions/useReplyForm';

type Props = StaticScreenProps<{ threadId: string }>;

// `scrollToEnd` stops short of a row that has not been laid out yet.
const ROW_LAYOUT_DELAY_MS = 300;

export function ThreadScreen({ route }: Props): ReactElement {
  const { threadId } = route.params;
  const listRef = useRef<FlatList<Post>>(null);
  // The form is outside the guard, so that its text survives an expired session.
  const form = useReplyForm(threadId, () => {
    setTimeout(() => listRef.current?.scrollToEnd(), ROW_LAYOUT_DELAY_MS);
  });

  return (
    <VerifiedMemberGuard title="Discussions">
      <ThreadView threadId={threadId} listRef={listRef} composer={<ReplyComposer form={form} />} />
    </VerifiedMemberGuard>
  );
}
