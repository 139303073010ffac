import { screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';

import {
  advanceTime,
  apiMock,
  renderApp,
  setNetworkConnected,
  TEST_ADMIN,
} from '../support/renderApp';
import { fillFields, pressButton, pressControl } from '../support/userActions';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const UKHRUL = {
  id: 'spot-1',
  name: 'Ukhrul',
  lat: 25.1167,
  lng: 94.3667,
  bortle: 4,
  notes: 'By bus',
};

describe('Sky Calendar', () => {
  async function renderCalendar(now) {
    jest.setSystemTime(new Date(now));
    const device = await renderApp('SkyCalendar');
    await advanceTime(5000);
    return device;
  }

  it('shows the computed entries when the server cannot be reached', async () => {
    apiMock.onGet().networkError();

    await renderCalendar('2027-01-01T06:30:00Z');

    expect(screen.getByLabelText('Add to calendar: Quadrantids meteor shower')).toBeOnTheScreen();
    expect(screen.getByText(/^Look from 0\d:\d\d on Mon 4 Jan/)).toBeOnTheScreen();
    expect(screen.getByText('Could not load the entries from the society.')).toBeOnTheScreen();
  });

  it('recommends nothing in a month that has ended', async () => {
    await renderCalendar('2027-02-10T06:30:00Z');

    await pressButton('Previous month');

    expect(screen.getByLabelText('Add to calendar: Quadrantids meteor shower')).toBeOnTheScreen();
    expect(screen.queryByText(/^Look from/)).not.toBeOnTheScreen();
  });

  it('puts the eye-safety warning on a solar eclipse and in its calendar entry', async () => {
    const device = await renderCalendar('2027-08-01T06:30:00Z');

    await pressButton('Add to calendar: Partial solar eclipse');

    expect(screen.getByText(/^Never look at the Sun/)).toBeOnTheScreen();
    expect(Object.values(device.calendarEntries)).toMatchObject([
      { location: 'Imphal', notes: expect.stringContaining('Never look at the Sun') },
    ]);
  });
});

describe('Dark-Sky Map', () => {
  beforeEach(() => {
    apiMock.onGet('/spots').reply(200, [UKHRUL]);
  });

  it("opens directions to the spot's coordinates", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp('DarkSkyMap');

    await pressButton(/55\skm from Imphal/);
    await pressButton('Directions');

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/=25\.1167%2C94\.3667$/));
  });

  it('replaces the native map with the outline map when the connection is lost', async () => {
    await renderApp('DarkSkyMap', { adapters: { NativeMap: () => <Text>Native map</Text> } });
    const nativeMap = screen.getByText('Native map');

    await setNetworkConnected(false);

    expect(nativeMap).not.toBeOnTheScreen();
    expect(screen.getByTestId('outline-map')).toBeOnTheScreen();
  });
});

it('retries a new spot under the same id', async () => {
  apiMock.onPut().timeout();
  await renderApp('SpotEditor', { params: {}, member: TEST_ADMIN });
  await fillFields({ Name: 'Test Ridge', Latitude: '25.2', Longitude: '94.1' });
  await pressControl('radio', '2');

  await pressButton('Save spot');
  await pressButton('Retry');

  const [firstRequest, secondRequest] = apiMock.history.put;
  expect(firstRequest.url).toMatch(/^\/admin\/spots\/[\da-f-]{36}$/);
  expect(secondRequest.url).toBe(firstRequest.url);
});
