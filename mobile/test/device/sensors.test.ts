import * as Location from 'expo-location';
import { Magnetometer } from 'expo-sensors';

import { compassAdapter } from '@/device/compass';
import { locationAdapter } from '@/device/location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({ Magnetometer: { isAvailableAsync: jest.fn() } }));
jest.useFakeTimers();

describe('location', () => {
  beforeEach(() => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 24.498765, longitude: 93.776543 },
    });
  });

  it('rounds a precise fix to 2 decimals', async () => {
    expect(await locationAdapter.getCoordinates()).toEqual({
      latitudeDegrees: 24.5,
      longitudeDegrees: 93.78,
    });
  });

  it('returns null when location services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await locationAdapter.getCoordinates()).toBeNull();
  });

  it('returns null when the system cannot get a fix', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(
      new Error('Current location is unavailable'),
    );

    expect(await locationAdapter.getCoordinates()).toBeNull();
  });

  it('falls back to an hour-old fix when no new one arrives in 8 s', async () => {
    const oldFix = { coords: { latitude: 25.12, longitude: 94.37 } };
    Location.getLastKnownPositionAsync.mockImplementation(async ({ maxAge }) =>
      maxAge >= 3_600_000 ? oldFix : null,
    );
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const request = locationAdapter.getCoordinates();
    await jest.advanceTimersByTimeAsync(8000);

    expect(await request).toEqual({ latitudeDegrees: 25.12, longitudeDegrees: 94.37 });
  });

  it('checks the permission without prompting', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await locationAdapter.hasPermission()).toBe(false);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('compass', () => {
  it('is unavailable without a magnetometer', async () => {
    Magnetometer.isAvailableAsync.mockResolvedValue(false);

    expect(await compassAdapter.isAvailable()).toBe(false);
  });

  it.each([
    [
      'the true heading',
      { trueHeading: 90, magHeading: 91, accuracy: 3 },
      { headingDegrees: 90, needsCalibration: false },
    ],
    [
      'the magnetic heading while the true one is unknown',
      { trueHeading: -1, magHeading: 91, accuracy: 3 },
      { headingDegrees: 91, needsCalibration: false },
    ],
    [
      'a heading just west of north',
      { trueHeading: -0.5, magHeading: 0.2, accuracy: 2 },
      { headingDegrees: 359.5, needsCalibration: false },
    ],
    [
      'low accuracy',
      { trueHeading: 90, magHeading: 91, accuracy: 1 },
      { headingDegrees: 90, needsCalibration: true },
    ],
  ])('reports %s', async (_description, nativeHeading, expectedHeading) => {
    Location.watchHeadingAsync.mockImplementation(async (callback) => callback(nativeHeading));
    const listener = jest.fn();

    await compassAdapter.watchHeading(listener);

    expect(listener).toHaveBeenCalledWith(expectedHeading);
  });
});
