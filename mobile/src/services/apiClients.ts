import { onlineManager } from '@tanstack/react-query';
import { type AxiosError, type AxiosInstance, create, isAxiosError } from 'axios';

import { expireSession, useSessionStore } from '@/state/sessionStore';

import { createOfflineError, toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export function getAuthorizationHeader(): string | undefined {
  const { session } = useSessionStore.getState();
  return session ? `Bearer ${session.token}` : undefined;
}

/** A late 401 for an earlier session's token must not end the current session. */
function isCurrentSessionRefused({ response, config }: AxiosError): boolean {
  const sentHeader = config?.headers.Authorization;
  return (
    response?.status === 401 && sentHeader !== undefined && sentHeader === getAuthorizationHeader()
  );
}

function createApiClient(): AxiosInstance {
  const client = create({ timeout: REQUEST_TIMEOUT_MS, withCredentials: false });
  client.interceptors.request.use((config) => {
    if (!onlineManager.isOnline()) throw createOfflineError();
    return config;
  });
  client.interceptors.response.use(null, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    if (isCurrentSessionRefused(error)) expireSession();
    throw toApiError(error);
  });
  return client;
}

/** Never sends a token or a cookie, so that its requests cannot be linked to a member. */
export const publicClient = createApiClient();

export const memberClient = createApiClient();
memberClient.interceptors.request.use((config) => {
  config.headers.Authorization ??= getAuthorizationHeader();
  return config;
});

export function setApiUrl(apiUrl: string): void {
  publicClient.defaults.baseURL = apiUrl;
  memberClient.defaults.baseURL = apiUrl;
}

/** Returns the absolute URL of a path that the server returned, such as an image's. */
export function resolveApiUrl(path: string): string {
  return publicClient.getUri({ url: path });
}
