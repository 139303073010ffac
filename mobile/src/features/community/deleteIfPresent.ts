import { memberClient } from '@/services/apiClients';
import { isNotFoundError } from '@/services/ApiError';

/** A 404 counts as success, since an earlier attempt may have committed and lost its response. */
export async function deleteIfPresent(url: string): Promise<void> {
  await memberClient.delete(url).catch((error: unknown) => {
    if (!isNotFoundError(error)) throw error;
  });
}
