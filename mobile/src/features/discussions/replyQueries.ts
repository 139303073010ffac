import { encodeCursor, type Page } from '@atiya/core/schemas/page';
import type { Post } from '@atiya/core/schemas/post';
import type { NewReply, ReplyInput } from '@atiya/core/schemas/reply';
import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { usePagedApiQuery } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';
import { queryClient } from '@/services/queryClient';

import { DISCUSSIONS_KEY } from './threadQueries';

/** A thread's replies from `startsAt` inclusive, or all of them without it. */
export type ReplyRange = { threadId: string; startsAt?: string };

type ReplyPages = InfiniteData<Page<Post>>;

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

function getRepliesKey(range: ReplyRange): QueryKey {
  return [...DISCUSSIONS_KEY, 'replies', range];
}

export function useReplies(range: ReplyRange): UseInfiniteQueryResult<Post[]> {
  return usePagedApiQuery({
    queryKey: getRepliesKey(range),
    url: `/threads/${range.threadId}/replies`,
  });
}

export function isOnUnloadedPage(range: ReplyRange, replyId: string): boolean {
  const pages = queryClient.getQueryData<ReplyPages>(getRepliesKey(range))?.pages ?? [];
  const isComplete = pages.at(-1)?.nextCursor === null;
  return !isComplete && !pages.some(({ items }) => items.some(({ id }) => id === replyId));
}

/** Caches the first page of the range that starts at `reply`, and returns that range. */
export function cacheRangeFromReply(threadId: string, reply: Post): ReplyRange {
  const range = { threadId, startsAt: reply.createdAt };
  queryClient.setQueryData<ReplyPages>(getRepliesKey(range), {
    pages: [{ items: [reply], nextCursor: null }],
    // A refetch starts from the first page's cursor.
    pageParams: [encodeCursor({ time: reply.createdAt, id: NIL_UUID })],
  });
  return range;
}

export function useCreateReply(threadId: string): ApiMutation<NewReply, Post> {
  return useApiMutation(
    async (reply) => (await memberClient.post<Post>(`/threads/${threadId}/replies`, reply)).data,
    [DISCUSSIONS_KEY],
  );
}

export function useUpdateReply(replyId: string): ApiMutation<ReplyInput> {
  return useApiMutation(
    (input) => memberClient.put(`/replies/${replyId}`, input),
    [DISCUSSIONS_KEY],
  );
}
