import { computeTonight } from '@atiya/core/astronomy/night';
import { IMPHAL } from '@atiya/core/geography/coordinates';
import { screen } from '@testing-library/react-native';

import { buildDialArcPath } from '@/features/home/dialGeometry';
import { createNightHeadline } from '@/features/home/nightHeadline';

import { KIRUNA, STOCKHOLM } from '../../../core/test/support/testSites';
import { renderApp } from '../support/renderApp';

const EVENING_TIME = '2027-01-14T12:00:00Z';

function createHeadline(time, { observer = IMPHAL, forecast = [] } = {}) {
  const now = new Date(time);
  return createNightHeadline(computeTonight(observer, now), forecast, now, 'society');
}

function createForecast({ cloudPct = 0, hourCount = 12, fetchedAt = EVENING_TIME }) {
  return Array.from({ length: hourCount }, (_, index) => ({
    hourAt: `2027-01-14T${12 + index}:00:00Z`,
    cloudPct,
    seeing: 3,
    fetchedAt,
  }));
}

it('shows tonight at Imphal when every request fails', async () => {
  await renderApp('Home');

  expect(screen.getByText(/^Dark until 05:08, and moonless after 22:2\d\.$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Moon: First quarter. About 44% lit')).toBeOnTheScreen();
  expect(screen.queryByText(/clear|cloud/i)).not.toBeOnTheScreen();
});

describe('the Home headline', () => {
  it.each([
    ['new Moon', '2027-01-07T12:00:00Z', 'A dark night ahead'],
    ['first quarter', '2027-01-15T12:00:00Z', 'Moonlit, then dark'],
    ['full Moon', '2027-01-22T12:00:00Z', 'A moonlit night ahead'],
    ['last quarter', '2027-01-29T12:00:00Z', 'Dark, then moonlit'],
    ['02:00 IST after moonset', '2027-01-14T20:30:00Z', 'A dark night'],
    ['05:30 IST', '2027-01-15T00:00:00Z', 'Dawn is breaking'],
  ])('needs no forecast at %s', (_label, time, expectedTitle) => {
    expect(createHeadline(time).title).toBe(expectedTitle);
  });

  it.each([
    ['2027-01-14T12:00+05:30', /^Dark from 17:38, and moonless after 22:2[3-7]\.$/],
    ['2027-01-15T00:15+05:30', /^Dark until 05:08, and moonless throughout\.$/],
    ['2027-01-31T02:00+05:30', /^Dark until 05:0\d, with the Moon up throughout\.$/],
  ])('describes only the darkness that remains at %s', (time, expectedSubtitle) => {
    expect(createHeadline(time).subtitle).toMatch(expectedSubtitle);
  });

  it.each([
    [10, 'A clear night ahead'],
    [50, 'Some cloud tonight'],
    [90, 'A cloudy night ahead'],
  ])('describes a forecast with cloudPct %i', (cloudPct, expectedTitle) => {
    const headline = createHeadline(EVENING_TIME, { forecast: createForecast({ cloudPct }) });

    expect([headline.title, headline.staleForecastAt]).toEqual([expectedTitle, undefined]);
  });

  it('ignores a forecast that covers two hours of the night', () => {
    const forecast = createForecast({ hourCount: 2 });

    expect(createHeadline(EVENING_TIME, { forecast }).title).toBe('Moonlit, then dark');
  });

  it('reports a forecast older than 3 hours as stale', () => {
    const fetchedAt = '2027-01-14T08:59:00Z';
    const forecast = createForecast({ fetchedAt });

    expect(createHeadline(EVENING_TIME, { forecast }).staleForecastAt).toBe(fetchedAt);
  });

  it.each([
    [STOCKHOLM, 'The sky does not get dark here tonight.'],
    [KIRUNA, 'The Sun does not set here tonight.'],
    [{ latitudeDegrees: -89, longitudeDegrees: 0 }, 'Dark all day'],
  ])('describes 21 June at %o in words', (observer, expectedText) => {
    expect(createHeadline('2027-06-21T18:00:00Z', { observer }).subtitle).toContain(expectedText);
  });
});

describe('a dial arc', () => {
  function listArcPoints(startsAt, endsAt) {
    return buildDialArcPath(
      { startsAt: new Date(startsAt), endsAt: new Date(endsAt) },
      100,
      'society',
    )
      .slice(1)
      .split('A100 100 0 0 1 ')
      .map((point) => point.split(' ').map(Math.round).join());
  }

  it('runs from the left over the top to the right between 18:00 and 06:00', () => {
    const points = listArcPoints('2027-01-14T18:00+05:30', '2027-01-15T06:00+05:30');

    expect(points).toEqual(['-100,0', '-50,-87', '50,-87', '100,0']);
  });

  it('is a whole circle for 24 hours', () => {
    const points = listArcPoints('2027-01-14T12:00+05:30', '2027-01-15T12:00+05:30');

    expect(points).toEqual(['0,100', '-87,-50', '87,-50', '0,100']);
  });
});
