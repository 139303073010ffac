import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../../mobile/App';
import { createBrowserAdapters } from './browserAdapters';
import { createFakeDevice, type FakeDeviceState } from './createFakeDevice';
import { createNavigationState } from './createNavigationState';

const MAX_PHONE_WIDTH = 480;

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

// Screens size themselves from the window, so a wide one loads the app in a frame of a phone's size.
const isWideWindow = window.innerWidth > MAX_PHONE_WIDTH;

registerRootComponent(() =>
  isWideWindow ? (
    <iframe title="Atiya" src="/?framed" />
  ) : (
    <App
      adapters={adapters}
      apiUrl={apiUrl}
      initialNavigationState={createNavigationState(screen, params)}
    />
  ),
);
