jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const mockStores = [];

// Records every store, so that each test starts from the initial state.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  function create(initializer) {
    const store = zustand.create(initializer);
    mockStores.push(store);
    return store;
  }
  return { ...zustand, create };
});

beforeEach(() => {
  for (const store of mockStores) store.setState(store.getInitialState(), true);
});
