import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { getNetworkStateAsync } from 'expo-network';
import { AccessibilityInfo, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { RemoteImage } from '@/components/RemoteImage';
import { RedModeOverlay } from '@/components/root/RedModeOverlay';
import { SearchField } from '@/components/SearchField';
import { BackgroundSync } from '@/features/BackgroundSync';
import { useSettingsStore } from '@/state/settingsStore';
import { showToast } from '@/state/toastStore';

import { renderApp, setAppState, setNetworkConnected } from '../support/renderApp';
import { pressButton } from '../support/userActions';

jest.mock('@/features/BackgroundSync', () => ({ BackgroundSync: jest.fn(() => null) }));

function mockKeyboardHeight(height) {
  useKeyboardState.mockImplementation((selectState) => selectState({ height }));
}

beforeEach(() => mockKeyboardHeight(0));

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

it('recovers from a render error with "Start again"', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  BackgroundSync.mockImplementation(() => {
    throw new Error('Render failed');
  });
  await renderApp('Community');
  BackgroundSync.mockImplementation(() => null);
  consoleError.mockRestore();

  await pressButton('Start again');

  expect(screen.getByRole('button', { name: 'Turn red mode on' })).toBeOnTheScreen();
});

describe('a toast', () => {
  it.each([
    [0, 200],
    [300, 500],
  ])('clears a 200 pt footer on a keyboard of %i pt', async (keyboardHeight, expectedBottom) => {
    mockKeyboardHeight(keyboardHeight);
    await renderApp('Apply');
    fireEvent(screen.getByTestId('bottom-bar'), 'layout', {
      nativeEvent: { layout: { height: 200 } },
    });

    await act(async () => showToast('Saved'));

    expect(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle.bottom).toBe(expectedBottom);
  });

  it('is announced on iOS, which has no live regions', async () => {
    await renderApp('Community');
    AccessibilityInfo.announceForAccessibility.mockClear();

    await act(async () => showToast('Saved'));

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
      Platform.select({ ios: [['Saved']], android: [] }),
    );
  });
});

it("extends a list by the keyboard's height", async () => {
  mockKeyboardHeight(300);

  await renderApp('ObjectSearch');

  expect(screen.getByTestId('keyboard-spacer')).toHaveStyle({ height: 300 });
});

it.each([
  ['android', 28, { backgroundColor: '#500000B8' }],
  ['android', 29, { backgroundColor: '#FF0000', mixBlendMode: 'multiply' }],
  ['ios', '26.0', { backgroundColor: '#FF0000', mixBlendMode: 'multiply' }],
])('draws red mode on %s %s as %j', (osName, osVersion, expectedStyle) => {
  const osProperty = jest.replaceProperty(Platform, 'OS', osName);
  const versionGetter = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(osVersion);
  useSettingsStore.setState({ isRedMode: true });

  render(<RedModeOverlay />);
  osProperty.restore();
  versionGetter.mockRestore();

  expect(screen.getByTestId('red-mode-overlay')).toHaveStyle(expectedStyle);
});

it('exposes no button in an empty search field', async () => {
  render(<SearchField placeholder="Search" value="" onChange={jest.fn()} />);

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

it('applies the Meetei Mayek font inside interpolated text', () => {
  const name = 'ꯊꯥ';

  render(<AppText>By {name}</AppText>);

  expect(screen.getByText(name)).toHaveStyle({ fontFamily: 'NotoSansMeeteiMayek_400Regular' });
});

it('remounts an image that failed to load when the network returns', () => {
  onlineManager.setOnline(false);
  render(<RemoteImage path="/images/1" />);
  const failedImage = screen.UNSAFE_getByType(Image).instance;
  act(() => failedImage.props.onError({ error: 'Offline' }));

  act(() => onlineManager.setOnline(true));

  expect(screen.UNSAFE_getByType(Image).instance).not.toBe(failedImage);
});
