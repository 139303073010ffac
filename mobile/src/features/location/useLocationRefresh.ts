import { useEffect } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { useIsForeground } from '@/hooks/useIsScreenActive';

import { updateLocationFix } from './locationFix';

/** Checks the permission and renews the fix at launch and on each return to the foreground. */
export function useLocationRefresh(): void {
  const { location } = useDevice();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) void updateLocationFix(location);
  }, [isForeground, location]);
}
