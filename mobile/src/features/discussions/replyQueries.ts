import type { Post } from '@atiya/core/schemas/post';
import type { NewReply, ReplyInput } from '@atiya/core/schemas/reply';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { usePagedApiQuery } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';

import { DISCUSSIONS_KEY } from './threadQueries';

export function useReplies(threadId: string): UseInfiniteQueryResult<Post[]> {
  return usePagedApiQuery({
    queryKey: [...DISCUSSIONS_KEY, 'replies', threadId],
    url: `/threads/${threadId}/replies`,
  });
}

export function useCreateReply(threadId: string): ApiMutation<NewReply> {
  return useApiMutation(
    (reply) => memberClient.post(`/threads/${threadId}/replies`, reply),
    [DISCUSSIONS_KEY],
  );
}

export function useUpdateReply(replyId: string): ApiMutation<ReplyInput> {
  return useApiMutation(
    (input) => memberClient.put(`/replies/${replyId}`, input),
    [DISCUSSIONS_KEY],
  );
}
