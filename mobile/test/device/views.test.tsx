import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ThemeProvider } from '@/components/root/ThemeProvider';
import { DateTimePicker } from '@/device/DateTimePicker';
import { expoAdapters } from '@/device/expoAdapters';
import { NativeMap } from '@/device/NativeMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sensors', () => ({}));
// On Android, the library looks up its native modules as it loads.
jest.mock('@react-native-community/datetimepicker', () =>
  require('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);
jest.useFakeTimers();

function confirmNativePicker(date) {
  if (Platform.OS === 'android') {
    return DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date);
  }
  fireEvent(screen.getByTestId('date-time-picker'), 'change', {
    nativeEvent: { timestamp: date.getTime() },
  });
  fireEvent.press(screen.getByText('OK'));
}

it.each([
  ['date', '2027-01-14', '2027-02-06'],
  ['time', '21:00', '00:30'],
])('returns the wall clock that the native %s picker shows', (mode, value, expectedValue) => {
  const onConfirm = jest.fn();
  render(<DateTimePicker mode={mode} value={value} onConfirm={onConfirm} onDismiss={jest.fn()} />, {
    wrapper: ThemeProvider,
  });

  confirmNativePicker(new Date(2027, 1, 6, 0, 30));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

it('offers the native map without a Google Maps key on iOS only', () => {
  expect(expoAdapters.NativeMap).toBe(Platform.select({ ios: NativeMap, android: null }));
});

it('reports the id of a pressed map marker', () => {
  const center = { latitudeDegrees: 25.12, longitudeDegrees: 94.37 };
  const onMarkerPress = jest.fn();
  render(
    <NativeMap
      region={{ center, latitudeSpanDegrees: 2, longitudeSpanDegrees: 2 }}
      markers={[{ id: 'ukhrul', coordinates: center, label: 'Ukhrul', isSelected: false }]}
      onMarkerPress={onMarkerPress}
    />,
  );

  fireEvent.press(screen.UNSAFE_getByType('Marker'));

  expect(onMarkerPress).toHaveBeenCalledWith('ukhrul');
});
