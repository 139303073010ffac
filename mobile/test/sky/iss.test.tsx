import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';

import { REFERENCE_ELEMENTS } from '../../../core/test/astronomy/iss/referenceOrbit';
import {
  advanceTime,
  apiMock,
  renderApp,
  setAppState,
  setNetworkConnected,
  TEST_ADMIN,
} from '../support/renderApp';
import { pressButton } from '../support/userActions';

jest.mock('@/components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('@/components/AppText').AppText),
}));

/** The next visible pass over Imphal in iss-passes.csv starts at 12:01:26 UTC. */
const NOW = '2026-11-08T10:00:00Z';
const STATUS = {
  computedAt: NOW,
  position: { latitudeDegrees: 1, longitudeDegrees: 2, altitudeKm: 414.6, speedKmPerSecond: 7.66 },
  elements: REFERENCE_ELEMENTS,
};

beforeEach(() => {
  jest.setSystemTime(new Date(NOW));
  apiMock.onGet('/iss').reply(200, STATUS);
});

function countPolls() {
  return apiMock.history.get.filter(({ url }) => url === '/iss').length;
}

async function renderPasses(options) {
  const device = await renderApp('IssPasses', options);
  await advanceTime(100);
  return device;
}

async function saveOrbitAndGoOffline() {
  const savedOrbit = { state: { elements: REFERENCE_ELEMENTS }, version: 1 };
  await AsyncStorage.setItem('atiya.orbit', JSON.stringify(savedOrbit));
  await setNetworkConnected(false);
}

describe('live position', () => {
  it('is polled every 10 s', async () => {
    await renderApp('Sky');

    await advanceTime(25_000);

    expect(countPolls()).toBe(3);
    for (const text of ['415 km', '27,580 km/h', 'Live']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('is the only text that a poll renders', async () => {
    await renderApp('Sky');
    await advanceTime(1000);
    const position = { ...STATUS.position, altitudeKm: 420 };
    apiMock.onGet('/iss').reply(200, { ...STATUS, position });
    AppText.mockClear();

    await advanceTime(10_000);

    const renderedTexts = new Set(AppText.mock.calls.map(([{ children }]) => children));
    expect([...renderedTexts]).toEqual(['Altitude', '420 km', 'Speed', '27,580 km/h', 'Live']);
  });

  it('stops after exactly 3 failed requests', async () => {
    apiMock.onGet('/iss').reply(503);
    await renderApp('Sky');

    for (let step = 0; step < 5; step += 1) await advanceTime(10_000);

    expect(countPolls()).toBe(3);
    expect(screen.getByText('Live position unavailable')).toBeOnTheScreen();
  });

  it('continues after 3 failures that are not consecutive, without the Live badge', async () => {
    apiMock.onGet('/iss').reply(() => (countPolls() === 3 ? [200, STATUS] : [503]));
    await renderApp('Sky');

    await advanceTime(45_000);

    expect(countPolls()).toBe(5);
    expect(screen.getByText('Updating')).toBeOnTheScreen();
  });

  it('is not polled while another tab is shown', async () => {
    await renderApp('Sky');

    fireEvent.press(screen.getByText('Events'));
    await advanceTime(30_000);

    expect(countPolls()).toBe(1);
  });

  it('is not polled in the background, and once on return', async () => {
    await renderApp('Sky');

    await setAppState('background');
    await advanceTime(30_000);
    await setAppState('active');
    await advanceTime(100);

    expect(countPolls()).toBe(2);
  });
});

describe('passes', () => {
  it('are predicted offline from the saved element set', async () => {
    await saveOrbitAndGoOffline();

    await renderPasses();

    expect(screen.getByText('Today 17:31')).toBeOnTheScreen();
    expect(countPolls()).toBe(0);
  });

  it('are not predicted from a saved element set that is 30 days old', async () => {
    await saveOrbitAndGoOffline();
    jest.setSystemTime(new Date('2026-12-08T10:00:00Z'));

    await renderPasses();

    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
  });

  it("show the orbit's age past 3 days", async () => {
    jest.setSystemTime(new Date('2026-11-13T10:00:00Z'));

    await renderPasses();

    expect(screen.getByText(/The orbit is 5 days old/)).toBeOnTheScreen();
  });
});

describe('a pass reminder', () => {
  async function updateOrbit(changes) {
    apiMock
      .onGet('/iss')
      .reply(200, { ...STATUS, elements: { ...REFERENCE_ELEMENTS, ...changes } });
    await setAppState('background');
    await advanceTime(60_000);
    await setAppState('active');
    await advanceTime(100);
    await advanceTime(100);
  }

  it('is scheduled 10 minutes before the pass', async () => {
    const device = await renderPasses();

    await pressButton('Set reminder: Today 17:31');

    expect(device.reminders).toMatchObject([
      { id: expect.stringMatching(/^iss:/), title: 'Space Station at 17:31: look south-west' },
    ]);
    expect(device.reminders[0].time.toISOString()).toMatch('2026-11-08T11:51');
  });

  it('follows a pass that a new orbit shifts, and can still be removed', async () => {
    const device = await renderPasses();
    await pressButton('Set reminder: Today 17:31');

    await updateOrbit({ epochAt: '2026-11-08T04:13:25.430Z' });
    expect(device.reminders).toMatchObject([{ title: expect.stringContaining('17:32') }]);

    await pressButton('Remove reminder: Today 17:32');
    expect(device.reminders).toEqual([]);
  });

  it('is cancelled when a new orbit has no such pass', async () => {
    const device = await renderPasses();
    await pressButton('Set reminder: Today 17:31');

    await updateOrbit({ meanAnomalyDegrees: 178 });

    expect(device.reminders).toEqual([]);
  });

  it('offers Settings when notifications are denied', async () => {
    await renderPasses({ device: { reminderPermission: 'denied' } });

    await pressButton('Set reminder: Today 17:31');

    expect(screen.getByText('Open Settings')).toBeOnTheScreen();
  });
});

it('tells an admin who imports an older orbit that the newer one stays', async () => {
  const result = {
    importedEpochAt: '2026-11-07T04:00:00Z',
    activeEpochAt: REFERENCE_ELEMENTS.epochAt,
  };
  apiMock.onPost('/admin/iss/orbit').reply(200, result);
  await renderApp('OrbitEditor', { member: TEST_ADMIN });

  fireEvent.changeText(screen.getByLabelText('TLE or OMM JSON'), 'an older element set');
  await pressButton('Update orbit');

  expect(screen.getByText(/7 Nov 2026, 09:30.* The newer one stays in use/)).toBeOnTheScreen();
});

it('warns in the Admin Queue a day before the orbit goes stale', async () => {
  jest.setSystemTime(new Date('2026-11-10T10:00:00Z'));

  await renderApp('AdminQueue', { member: TEST_ADMIN });

  expect(screen.getByText('The Space Station orbit goes stale within a day.')).toBeOnTheScreen();
});
