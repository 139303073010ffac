import type { Post } from '@atiya/core/schemas/post';
import { type Ref, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { cacheRangeFromReply, isOnUnloadedPage, type ReplyRange } from './replyQueries';

export type ReplyListProps = {
  range: ReplyRange;
  listRef: Ref<FlatList<Post>>;
  onShowEarlier: () => void;
};

type ReplyList = ReplyListProps & {
  /** Scrolls to the newest reply. If unloaded pages precede it, the list restarts at it. */
  showReply: (reply: Post) => void;
};

// `scrollToEnd` stops short of a row that has not been laid out yet.
const ROW_LAYOUT_DELAY_MS = 300;

export function useReplyList(threadId: string): ReplyList {
  const listRef = useRef<FlatList<Post>>(null);
  const [range, setRange] = useState<ReplyRange>({ threadId });

  function showReply(reply: Post): void {
    if (isOnUnloadedPage(range, reply.id)) setRange(cacheRangeFromReply(threadId, reply));
    setTimeout(() => listRef.current?.scrollToEnd(), ROW_LAYOUT_DELAY_MS);
  }

  return { range, listRef, showReply, onShowEarlier: () => setRange({ threadId }) };
}
