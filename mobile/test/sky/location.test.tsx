import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';
import { useSettingsStore } from '@/state/settingsStore';

import { advanceTime, apiMock, renderApp, setAppState } from '../support/renderApp';
import { pressText } from '../support/userActions';

const FIX = { latitudeDegrees: 24.51, longitudeDegrees: 93.78 };
const NOT_FOUND_MESSAGE = /Your location was not found/;

const getChip = () => screen.getByLabelText(/^Location: /);

async function renderWithLocation(options) {
  apiMock.onGet('/conditions').reply(200, []);
  const device = await renderApp('Sky', { device: { coordinates: FIX }, ...options });
  await pressText('Imphal (default)');
  await pressText('Your location');
  return device;
}

/** Everything on the device that could hold a fix: its storage and the keys of cached queries. */
async function serializeDeviceData() {
  await advanceTime(2000);
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const queries = queryClient.getQueryCache().getAll();
  return JSON.stringify([storedItems, queries.map(({ queryKey }) => queryKey)]);
}

it('gives the reason before any permission prompt', async () => {
  const device = await renderApp('Sky');

  await pressText('Imphal (default)');

  expect(screen.getByText(/approximate position.*Never linked/)).toBeOnTheScreen();
  expect(device.locationPermission).toBe('undetermined');
});

it('shows and saves the device location once it is allowed', async () => {
  await renderWithLocation();

  expect(getChip()).toHaveAccessibleName('Location: Your location');
  expect(await serializeDeviceData()).toContain('93.78');
});

it.each([
  ['permission is denied', { locationPermission: 'denied' }, 'Open Settings'],
  ['location services are off', { coordinates: null }, NOT_FOUND_MESSAGE],
])('stays on Imphal when %s', async (_, device, expectedText) => {
  await renderWithLocation({ device });

  expect(getChip()).toHaveAccessibleName('Location: Imphal (default)');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows Imphal before and after the 10 s timeout of a request that never settles', async () => {
  await renderWithLocation({ device: { coordinates: 'pending' } });
  await advanceTime(9000);
  expect(getChip()).toHaveAccessibleName('Location: Imphal (default)');
  expect(screen.getByText('First quarter')).toBeOnTheScreen();
  expect(screen.queryByText(NOT_FOUND_MESSAGE)).not.toBeOnTheScreen();

  await advanceTime(1000);

  expect(getChip()).toHaveAccessibleName('Location: Imphal (default)');
  expect(screen.getByText(NOT_FOUND_MESSAGE)).toBeOnTheScreen();
});

it('erases the fix when permission was revoked in the background', async () => {
  const device = await renderWithLocation();
  await setAppState('background');

  device.locationPermission = 'denied';
  await setAppState('active');

  expect(getChip()).toHaveAccessibleName('Location: Imphal (default)');
  expect(await serializeDeviceData()).not.toContain('93.78');
});

it('erases the fix and the results keyed by it when location is turned off', async () => {
  await renderWithLocation();
  fireEvent.press(screen.getByLabelText('Choose a night'));
  await pressText('20');
  await pressText('Profile');

  await pressText('Use my location');

  expect(await serializeDeviceData()).not.toContain('93.78');
});

it('discards a fix that arrives after location was turned off', async () => {
  const location = {
    hasPermission: async () => true,
    requestPermission: async () => true,
    getCoordinates: () => new Promise((resolve) => setTimeout(resolve, 5000, FIX)),
  };
  await renderWithLocation({ adapters: { location } });
  await pressText('Profile');

  await pressText('Use my location');
  await advanceTime(5000);

  expect(useSettingsStore.getState()).toMatchObject({ useLocation: false, lastCoordinates: null });
});

it('moves the sky to a dark-sky spot', async () => {
  const spot = { id: 'spot-1', name: 'Test Hill', lat: 24.817, lng: 96.437, bortle: 3, notes: '' };
  apiMock.onGet('/spots').reply(200, [spot]);
  await renderApp('Sky');
  await pressText('Imphal (default)');

  await pressText('Test Hill');

  expect(getChip()).toHaveAccessibleName('Location: Test Hill');
  // 2.5° east of Imphal, the Sun sets 10 minutes before Imphal's 16:45.
  expect(screen.getByText(/^Sunset 16:35/)).toBeOnTheScreen();
});
