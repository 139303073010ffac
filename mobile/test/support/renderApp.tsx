import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import AxiosMockAdapter from 'axios-mock-adapter';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { memberClient, publicClient } from '@/services/apiClients';
import { queryClient } from '@/services/queryClient';
import { SESSION_STORAGE_KEY } from '@/services/sessionPersistence';

import { createFakeDevice } from '../../../dev/preview/createFakeDevice';
import { createNavigationState } from '../../../dev/preview/createNavigationState';
import { App } from '../../App';

/** 21:00 in Imphal. */
export const TEST_TIME = '2027-01-14T15:30:00Z';

export const TEST_MEMBER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'member@example.org',
  name: 'Test Member',
  membershipNo: '0142',
  status: 'approved',
  emailVerified: true,
  role: 'member',
  joinedAt: '2025-03-03T06:30:00.000Z',
};

export const TEST_ADMIN = { ...TEST_MEMBER, role: 'admin' };

/** Answers the requests of both API clients. A request with no handler gets a 404. */
export const apiMock = new AxiosMockAdapter(publicClient);
memberClient.defaults.adapter = publicClient.defaults.adapter;

// React Native loads a component on first access. On a cold cache that means compiling it, which
// would otherwise count against the timeout of a file's first test.
for (const name of [
  'Animated',
  'FlatList',
  'Pressable',
  'RefreshControl',
  'ScrollView',
  'Text',
  'TextInput',
]) {
  void require('react-native')[name];
}

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(TEST_TIME) });
  focusManager.setFocused(true);
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  cleanup();
  queryClient.clear();
  // Lets pending requests and storage writes finish before the storage is cleared.
  await jest.advanceTimersByTimeAsync(2000);
  await AsyncStorage.clear();
  apiMock.reset();
});

/** Advances the fake clock, running the timers, requests and renders that become due. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on a tab or detail screen, and returns its FakeDeviceState. */
export async function renderApp(screenName, { params, member, device, adapters } = {}) {
  const secureItems = {
    [SESSION_STORAGE_KEY]: member ? JSON.stringify({ token: 'test-token', member }) : null,
  };
  const fakeDevice = createFakeDevice({ secureItems, ...device });
  render(
    <App
      adapters={{ ...fakeDevice.adapters, ...adapters }}
      apiUrl="https://api.example.org"
      initialNavigationState={createNavigationState(screenName, params)}
    />,
  );
  // The first step finishes start-up, and the second the first screen's requests.
  await advanceTime(10);
  await advanceTime(10);
  return fakeDevice.state;
}

/** Returns every key and value in AsyncStorage as one string. */
export async function readStoredText() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.flat().join('\n');
}

export async function setNetworkConnected(isConnected) {
  getNetworkStateAsync.mockResolvedValue({ isConnected });
  await act(async () => addNetworkStateListener.mock.lastCall?.[0]({ isConnected }));
}

/** `appState` is 'active' or 'background'. */
export async function setAppState(appState) {
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}
