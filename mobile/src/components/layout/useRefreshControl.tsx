import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { NEEDS_INTERNET_MESSAGE } from '@/services/ApiError';
import { showToast } from '@/state/toastStore';
import { colors } from '@/theme/tokens';

export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (onRefresh === undefined) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        // An offline refetch is paused, so its promise would keep the spinner turning.
        if (!onlineManager.isOnline()) return showToast(NEEDS_INTERNET_MESSAGE);
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
