import type { Thread, ThreadInput, ThreadSummary } from '@atiya/core/schemas/thread';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery, usePagedApiQuery } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';

/** The prefix of the thread, reply and block queries. A write to one can change the others. */
export const DISCUSSIONS_KEY = ['member', 'discussions'] as const;

export function useThreads(): UseInfiniteQueryResult<ThreadSummary[]> {
  return usePagedApiQuery({
    queryKey: [...DISCUSSIONS_KEY, 'threads'],
    url: '/threads',
    isPersisted: true,
  });
}

export function useThread(threadId: string): UseQueryResult<Thread> {
  return useApiQuery({
    queryKey: [...DISCUSSIONS_KEY, 'thread', threadId],
    url: `/threads/${threadId}`,
  });
}

/** Updates the thread `threadId`, or creates one without it. */
export function useSaveThread(threadId: string | undefined): ApiMutation<ThreadInput> {
  const [newThreadId] = useState(randomUUID);
  return useApiMutation(
    (input) =>
      threadId
        ? memberClient.put(`/threads/${threadId}`, input)
        : memberClient.post('/threads', { id: newThreadId, ...input }),
    [DISCUSSIONS_KEY],
  );
}
