import { watchHeadingAsync } from 'expo-location';
import { Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { CompassAdapter } from './DeviceAdapters';

// expo-location reads the GPS provider for a heading, which older versions of Android refuse to
// an app that has only coarse location permission.
const FIRST_ANDROID_API_WITH_COARSE_HEADING = 31;

/** On a scale from 0 (uncalibrated) to 3. */
const MIN_RELIABLE_ACCURACY = 2;

/** The value of `trueHeading` until the system knows the local magnetic declination. */
const UNKNOWN_TRUE_HEADING = -1;

export const compassAdapter: CompassAdapter = {
  async isAvailable() {
    if (Platform.OS === 'android' && Platform.Version < FIRST_ANDROID_API_WITH_COARSE_HEADING)
      return false;
    return Magnetometer.isAvailableAsync();
  },

  async watchHeading(listener) {
    const subscription = await watchHeadingAsync(({ trueHeading, magHeading, accuracy }) => {
      const heading = trueHeading === UNKNOWN_TRUE_HEADING ? magHeading : trueHeading;
      // Android adds a westerly declination without wrapping, so a heading can be just below 0.
      listener({
        headingDegrees: (heading + 360) % 360,
        needsCalibration: accuracy < MIN_RELIABLE_ACCURACY,
      });
    });
    return () => subscription.remove();
  },
};
