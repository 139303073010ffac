import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../../mobile/App';
import { createBrowserAdapters } from './browserAdapters';
import { createFakeDevice, type FakeDeviceState } from './createFakeDevice';
import { createNavigationState } from './createNavigationState';

declare global {
  interface Window {
    /** Set by an end-to-end test before the page loads. */
    previewOptions?: {
      apiUrl?: string;
      screen?: string;
      params?: object;
      device?: Partial<FakeDeviceState>;
    };
    fakeDevice: FakeDeviceState;
  }
}

const {
  apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '',
  screen = 'Home',
  params,
  device,
} = window.previewOptions ?? {};
const fakeDevice = createFakeDevice(device);
const adapters = createBrowserAdapters(fakeDevice.adapters);
window.fakeDevice = fakeDevice.state;

registerRootComponent(() => (
  <App
    adapters={adapters}
    apiUrl={apiUrl}
    initialNavigationState={createNavigationState(screen, params)}
  />
));
