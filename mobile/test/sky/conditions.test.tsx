import { act, fireEvent, screen } from '@testing-library/react-native';

import { useSettingsStore } from '@/state/settingsStore';

import {
  advanceTime,
  apiMock,
  readStoredText,
  renderApp,
  setNetworkConnected,
  TEST_ADMIN,
  TEST_MEMBER,
} from '../support/renderApp';
import { fillFields, pressButton } from '../support/userActions';

const MOIRANG = { latitudeDegrees: 24.51, longitudeDegrees: 93.78 };

/** Rows on the UTC hour. The test clock, 15:30 UTC, is inside the third. */
function mockForecast(fetchedAt = '2027-01-14T14:10:00Z') {
  const rows = [13, 14, 15, 16].map((hour) => ({
    hourAt: `2027-01-14T${hour}:00:00Z`,
    cloudPct: hour,
    seeing: 4,
    fetchedAt,
  }));
  apiMock.onGet('/conditions').reply(200, rows);
}

async function setLocationFix(lastCoordinates) {
  await act(async () => useSettingsStore.setState({ lastCoordinates }));
  await advanceTime(2000);
}

describe('the Conditions card', () => {
  it('labels rows on the UTC hour in IST, and shows the row that contains now', async () => {
    mockForecast();

    await renderApp('Sky');

    expect(screen.getByLabelText(/13% at 18:30, 14% at 19:30/)).toBeOnTheScreen();
    expect(screen.getByText('15%')).toBeOnTheScreen();
    expect(screen.getByText('Cloud by the hour · updated 19:40')).toBeOnTheScreen();
  });

  it('labels a forecast older than 3 hours, with its update time', async () => {
    mockForecast('2027-01-14T12:29:00Z');

    await renderApp('Sky');

    expect(screen.getByText('Estimates may be unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 17:59')).toBeOnTheScreen();
  });

  it('shows the darkness window when there is no forecast', async () => {
    apiMock.onGet('/conditions').reply(200, []);

    await renderApp('Sky');

    expect(screen.getByText('Forecast unavailable')).toBeOnTheScreen();
    expect(screen.getByText('17:38 – 05:08')).toBeOnTheScreen();
  });

  it('says in words that Stockholm has no darkness on 21 June', async () => {
    jest.setSystemTime(new Date('2027-06-21T20:00:00Z'));
    await renderApp('Sky');

    await setLocationFix({ latitudeDegrees: 59.33, longitudeDegrees: 18.07 });

    expect(screen.getByText('The sky does not get dark here on this night.')).toBeOnTheScreen();
  });

  it("requests rounded coordinates without the member's token", async () => {
    await renderApp('Sky', { member: TEST_MEMBER });

    const { params, headers } = apiMock.history.get.find(({ url }) => url === '/conditions');
    expect(params).toEqual({ lat: 24.82, lng: 93.94 });
    expect(headers.Authorization).toBeUndefined();
  });

  it('keeps the forecast offline when the fix moves by a kilometre', async () => {
    mockForecast();
    await renderApp('Sky');
    await setLocationFix(MOIRANG);
    await setNetworkConnected(false);

    await setLocationFix({ ...MOIRANG, latitudeDegrees: 24.52 });

    expect(screen.getByText('15%')).toBeOnTheScreen();
  });

  it.each([
    ['replaced', { latitudeDegrees: 25.1, longitudeDegrees: 94.36 }],
    ['erased', null],
  ])('removes a fix from the persisted queries once it is %s', async (_description, nextFix) => {
    mockForecast();
    await renderApp('Sky');
    await setLocationFix(MOIRANG);
    expect(await readStoredText()).toContain('93.78');

    await setLocationFix(nextFix);

    expect(await readStoredText()).not.toContain('93.78');
  });
});

describe('the forecast editor', () => {
  async function submitCells(cells) {
    await fillFields(cells);
    await pressButton('Save forecast');
  }

  it('repeats each value until the next typed one, for every chosen site', async () => {
    apiMock.onGet('/spots').reply(200, [{ id: 'spot', name: 'Ukhrul', lat: 25.1, lng: 94.36 }]);
    apiMock.onPut('/admin/conditions').reply(200, { siteCount: 2 });
    await renderApp('ForecastEditor', { member: TEST_ADMIN });

    fireEvent.press(screen.getByText('All sites'));
    await submitCells({
      'Cloud % at 21:00': '20',
      'Seeing 1–5 at 21:00': '4',
      'Cloud % at 02:00': '0',
    });

    const { sites, hours } = JSON.parse(apiMock.history.put[0].data);
    expect(sites.map(({ lat }) => lat)).toEqual([24.817, 25.1]);
    expect(hours.map(({ cloudPct }) => cloudPct)).toEqual([20, 20, 20, 20, 20, 0, 0, 0, 0]);
    expect(hours[5]).toEqual({ hourAt: '2027-01-14T20:30:00.000Z', cloudPct: 0, seeing: 4 });
  });

  it('does not read an empty first hour as 0% cloud', async () => {
    await renderApp('ForecastEditor', { member: TEST_ADMIN });

    await submitCells({ 'Seeing 1–5 at 21:00': '4' });

    expect(screen.getByText('Enter cloud as a whole number from 0 to 100')).toBeOnTheScreen();
    expect(apiMock.history.put).toEqual([]);
  });
});

it('warns in the Admin Queue shortly before the forecast goes stale', async () => {
  mockForecast('2027-01-14T12:50:00Z');

  await renderApp('AdminQueue', { member: TEST_ADMIN });

  expect(screen.getByText(/forecast for Imphal goes stale at 21:20/)).toBeOnTheScreen();
});
