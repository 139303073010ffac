import { normalizeSignedDegrees } from '@atiya/core/astronomy/angles';
import { useEffect, useState } from 'react';

import type { Heading } from '@/device/DeviceAdapters';
import { useDevice } from '@/device/DeviceContext';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { showPermissionToast } from '@/services/errorToasts';
import { requestConfirmation } from '@/state/confirmationStore';
import { showToast } from '@/state/toastStore';

/** A smaller change is hand tremor or sensor noise, and would redraw the chart continuously. */
const MIN_HEADING_CHANGE_DEGREES = 2;

export type CompassFollowing = {
  isAvailable: boolean;
  isFollowing: boolean;
  /** Null unless the compass is being followed and has reported. */
  heading: Heading | null;
  toggleFollowing: () => Promise<void>;
};

function filterHeading(previous: Heading | null, next: Heading): Heading {
  if (previous?.needsCalibration !== next.needsCalibration) return next;
  const changeDegrees = normalizeSignedDegrees(next.headingDegrees - previous.headingDegrees);
  return Math.abs(changeDegrees) < MIN_HEADING_CHANGE_DEGREES ? previous : next;
}

export function useCompassFollowing(): CompassFollowing {
  const { compass, location } = useDevice();
  const isActive = useIsScreenActive();
  const [isAvailable, setIsAvailable] = useState(false);
  const [isFollowing, setIsFollowing] = useState(false);
  const [heading, setHeading] = useState<Heading | null>(null);

  useEffect(() => {
    void compass.isAvailable().then(setIsAvailable);
  }, [compass]);

  useEffect(() => {
    if (!isFollowing || !isActive) return;
    const subscription = compass
      .watchHeading((next) => setHeading((previous) => filterHeading(previous, next)))
      .catch(() => {
        setIsFollowing(false);
        showToast('The compass could not start. Check that location is turned on.');
        return null;
      });
    return () => void subscription.then((stopWatching) => stopWatching?.());
  }, [compass, isFollowing, isActive]);

  async function requestPermission(): Promise<void> {
    if (await location.requestPermission()) setIsFollowing(true);
    else showPermissionToast('The compass needs location access');
  }

  async function toggleFollowing(): Promise<void> {
    setHeading(null);
    if (isFollowing || (await location.hasPermission())) {
      setIsFollowing(!isFollowing);
      return;
    }
    requestConfirmation({
      title: 'Follow the compass?',
      message:
        'Your phone needs location access to find true north. The compass sends nothing to the society.',
      confirmLabel: 'Continue',
      isDestructive: false,
      onConfirm: () => void requestPermission(),
    });
  }

  return { isAvailable, isFollowing, heading: isFollowing ? heading : null, toggleFollowing };
}
