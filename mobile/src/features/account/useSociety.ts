import type { Society } from '@atiya/core/schemas/society';

import { useApiQuery } from '@/hooks/useApiQuery';

/** Undefined until the server has been reached once. */
export function useSociety(): Society | undefined {
  return useApiQuery<Society>({
    queryKey: ['public', 'society'],
    url: '/society',
    isPersisted: true,
  }).data;
}
