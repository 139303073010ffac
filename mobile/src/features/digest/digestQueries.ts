import type { CurrentDigest, Digest } from '@atiya/core/schemas/digest';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useApiQuery, usePagedApiQuery } from '@/hooks/useApiQuery';

export function useCurrentDigest(): UseQueryResult<CurrentDigest> {
  return useApiQuery({ queryKey: ['public', 'digests'], url: '/digest', isPersisted: true });
}

export function useAdminDigests(): UseInfiniteQueryResult<Digest[]> {
  return usePagedApiQuery({ queryKey: ['member', 'digests'], url: '/admin/digests' });
}
