import { Linking } from 'react-native';

import { showToast } from '@/state/toastStore';

import { getErrorMessage, isRetryableError } from './ApiError';

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  const canRetry = onRetry !== undefined && isRetryableError(error);
  showToast(getErrorMessage(error), canRetry ? { label: 'Retry', onPress: onRetry } : undefined);
}

/** The system stops prompting after a refusal, so the toast leads to the app's settings. */
export function showPermissionToast(message: string): void {
  showToast(message, { label: 'Open Settings', onPress: () => void Linking.openSettings() });
}
