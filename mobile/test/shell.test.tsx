import { screen } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';

import { renderApp, setAppState, setNetworkConnected } from './support/renderApp';

it('shows the offline banner when the connection drops', async () => {
  await renderApp('Community');

  await setNetworkConnected(false);

  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
});

it('clears the offline banner when the network returned while the app was in the background', async () => {
  await renderApp('Community');
  await setNetworkConnected(false);
  await setAppState('background');

  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  await setAppState('active');

  expect(screen.queryByText(/You are offline/)).not.toBeOnTheScreen();
});
