import { memberClient } from '@/services/apiClients';
import { ApiError } from '@/services/ApiError';

/** A 404 counts as success, since an earlier attempt may have committed and lost its response. */
export async function deleteIfPresent(url: string): Promise<void> {
  await memberClient.delete(url).catch((error: unknown) => {
    if (!(error instanceof ApiError && error.code === 'NOT_FOUND')) throw error;
  });
}
