import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useIsScreenActive } from './useIsScreenActive';

/** Returns the current time, updated at each whole minute while the screen is active. */
export function useNow(): Date {
  const isActive = useIsScreenActive();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    if (!isActive) return;
    const nextMinuteMs =
      (Math.floor(now.getTime() / millisecondsInMinute) + 1) * millisecondsInMinute;
    // The upper bound applies when the device's clock is set back.
    const delayMs = Math.min(Math.max(nextMinuteMs - Date.now(), 0), millisecondsInMinute);
    const timeout = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timeout);
  }, [isActive, now]);

  return now;
}
