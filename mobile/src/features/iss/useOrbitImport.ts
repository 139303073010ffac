import type { OrbitImportResult } from '@atiya/core/schemas/iss';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { memberClient } from '@/services/apiClients';

import { ISS_QUERY_KEY } from './useIssStatus';

export function useOrbitImport(): ApiMutation<{ text: string }, OrbitImportResult> {
  return useApiMutation(
    async (file) => (await memberClient.post<OrbitImportResult>('/admin/iss/orbit', file)).data,
    [ISS_QUERY_KEY],
  );
}
