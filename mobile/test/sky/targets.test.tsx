import { IMPHAL } from '@atiya/core/geography/coordinates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { computeEventSky } from '@/features/targets/eventSky';
import { useSkySelectionStore } from '@/state/skySelectionStore';

import { apiMock, renderApp, TEST_MEMBER, TEST_TIME } from '../support/renderApp';
import { pressButton, pressText } from '../support/userActions';

const UKHRUL = { name: 'Ukhrul', coordinates: { latitudeDegrees: 25.12, longitudeDegrees: 94.36 } };

describe('Telescope Helper', () => {
  it('scores by altitude alone and says "If the sky is clear" with no forecast', async () => {
    await renderApp('TelescopeHelper');

    expect(screen.getByText(/^If the sky is clear.*21:00 – 00:00/)).toBeOnTheScreen();
    // 69° / 90°
    expect(
      screen.getByLabelText(/^Pleiades, Now, 69° up in the west, score 7[67]$/),
    ).toBeOnTheScreen();
  });

  it('scores with a stale forecast and labels it', async () => {
    apiMock
      .onGet('/conditions')
      .reply(200, [
        { hourAt: TEST_TIME, cloudPct: 50, seeing: 4, fetchedAt: '2027-01-14T10:00:00Z' },
      ]);

    await renderApp('TelescopeHelper');

    expect(screen.getByText('Estimates may be unavailable')).toBeOnTheScreen();
    // 69° / 90° × 0.5 × 4/5
    expect(screen.getByLabelText(/^Pleiades, .*score 31$/)).toBeOnTheScreen();
  });

  it('lists Uranus only from binoculars upwards, and saves the instrument', async () => {
    await renderApp('TelescopeHelper');
    fireEvent.press(screen.getByText('Planets'));
    expect(screen.queryByText('Uranus')).not.toBeOnTheScreen();

    fireEvent.press(screen.getByText('Binoculars'));

    expect(screen.getByText('Uranus')).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('atiya.instrument')).toContain('binocular');
  });

  it('ranks until the end of darkness for the rest of the night', async () => {
    await renderApp('TelescopeHelper');

    fireEvent.press(screen.getByText('Until dawn'));

    expect(screen.getByText(/21:00 – 05:08/)).toBeOnTheScreen();
  });

  it('notes that the full Moon washes out the Orion Nebula', async () => {
    useSkySelectionStore.setState({ nightDate: '2027-01-22' });

    await renderApp('TelescopeHelper');

    expect(screen.getByLabelText(/^Orion Nebula.*Washed out by the Moon$/)).toBeOnTheScreen();
  });

  it('ranks the coming night between the end of darkness and sunrise', async () => {
    jest.setSystemTime(new Date('2027-01-15T05:30+05:30'));

    await renderApp('TelescopeHelper');

    expect(
      screen.getByText(/^Darkness ended at 05:08. Still visible: Venus, Jupiter, Mars./),
    ).toBeOnTheScreen();
    expect(screen.getByText('Pleiades')).toBeOnTheScreen();
  });

  it('opens a target on the coming night between the end of darkness and sunrise', async () => {
    jest.setSystemTime(new Date('2027-01-15T05:30+05:30'));
    await renderApp('TelescopeHelper');

    await pressText('Pleiades');

    expect(screen.getByText('Fri 15 Jan · Imphal')).toBeOnTheScreen();
    expect(screen.getByText(/^Best around 19:2\d/)).toBeOnTheScreen();
  });

  it.each([
    ['Ukhrul', UKHRUL],
    ['', null],
  ])(
    'starts a journal entry with the target and the location "%s"',
    async (expectedLocation, site) => {
      useSkySelectionStore.setState({ site });
      await renderApp('TelescopeHelper', { member: TEST_MEMBER });

      await pressButton('Log this: Pleiades');

      expect(screen.getByLabelText('Target')).toHaveDisplayValue('Pleiades');
      expect(screen.getByLabelText('Location (optional)')).toHaveDisplayValue(expectedLocation);
    },
  );
});

describe('computeEventSky', () => {
  function computeSkyAt(observer, startTime, endTime) {
    return computeEventSky(observer, {
      startsAt: new Date(`2027-${startTime}+05:30`),
      endsAt: new Date(`2027-${endTime}+05:30`),
    });
  }

  it('lists the planets and showpieces of a moonless evening', () => {
    const sky = computeSkyAt(UKHRUL.coordinates, '02-06T17:30', '02-06T23:00');

    expect(sky.headline).toBe('No Moon, dark from 17:51');
    expect(sky.objects.map((object) => object.id)).toEqual(
      expect.arrayContaining(['jupiter', 'mars', 'm42', 'm45']),
    );
  });

  it.each([
    ['01-08T10:00', '01-08T12:00', /^The Sun is up for the whole event$/],
    ['01-08T16:00', '01-08T17:15', /^Twilight only, not dark until 17:3[345]$/],
    ['01-09T05:20', '01-09T08:00', /^Twilight only, no darkness$/],
    ['01-09T03:00', '01-09T06:00', /^No Moon, dark until 05:0[789]$/],
    ['01-16T22:00', '01-17T02:00', /^Moonset 00:2[123], dark throughout$/],
    ['01-30T22:00', '01-31T02:00', /^Moonrise 00:5[234], dark throughout$/],
    ['01-22T20:00', '01-22T22:00', /^Moon up, dark throughout$/],
  ])('describes %s to %s in Imphal as %s', (startTime, endTime, expectedHeadline) => {
    expect(computeSkyAt(IMPHAL, startTime, endTime).headline).toMatch(expectedHeadline);
  });

  it('omits a planet that rises after the event', () => {
    const sky = computeSkyAt(IMPHAL, '01-14T17:00', '01-14T18:45');

    expect(sky.objects.map((object) => object.id)).not.toContain('jupiter');
  });

  it.each(['01-08T05:30', '01-08T10:00'])(
    'describes the first full night of a camp from %s',
    (startTime) => {
      const sky = computeSkyAt(IMPHAL, startTime, '01-10T10:00');

      expect([sky.night.date, sky.notes]).toEqual(['2027-01-08', ['This is the first night.']]);
    },
  );
});
