import { describe, expect, it } from 'vitest';

import { computeNight } from '../../src/astronomy/night';
import { getRankingSpan, rankTargets } from '../../src/astronomy/targetRanking';
import { computeObjectState } from '../../src/astronomy/visibility';
import { SKY_OBJECTS } from '../../src/catalog/catalog';
import { IMPHAL } from '../../src/geography/coordinates';
import { expectTimeNear, parseIst } from '../support/skyFixtures';

const night = computeNight(IMPHAL, '2027-01-14');

function rankWith(options, rankedNight = night) {
  return rankTargets(rankedNight, {
    span: rankedNight.timeline,
    instrument: 'telescope',
    filter: 'all',
    forecastHours: [],
    ...options,
  });
}

function createForecastHour(dateTime, cloudPct, seeing) {
  return { hourAt: parseIst(dateTime).toISOString(), cloudPct, seeing };
}

function findTarget({ targets }, id) {
  return targets.find(({ object }) => object.id === id);
}

describe('getRankingSpan', () => {
  it.each([
    ['next_3_hours', '2027-01-14T12:00', '2027-01-14T17:38', '2027-01-14T20:38'],
    ['next_3_hours', '2027-01-15T04:00', '2027-01-15T04:00', '2027-01-15T05:08'],
    ['rest_of_night', '2027-01-14T21:00', '2027-01-14T21:00', '2027-01-15T05:08'],
  ])('gives %s at %s as %s to %s', (option, now, expectedStart, expectedEnd) => {
    const span = getRankingSpan(night, parseIst(now), option);

    expectTimeNear(span.startsAt, parseIst(expectedStart));
    expectTimeNear(span.endsAt, parseIst(expectedEnd));
  });

  it('is null once darkness has ended', () => {
    expect(getRankingSpan(night, parseIst('2027-01-15T05:30'), 'rest_of_night')).toBeNull();
  });
});

describe('rankTargets', () => {
  it('uses cloud 0 and seeing 5 when no forecast hour overlaps the span', () => {
    const ranking = rankWith({ forecastHours: [createForecastHour('2027-01-14T12:00', 90, 1)] });

    expect(ranking.usesForecast).toBe(false);
    expect(findTarget(ranking, 'jupiter').score).toBeCloseTo(79 / 90, 2);
  });

  it('matches a minute-by-minute search of the forecast hours for every object', () => {
    const forecastHours = [
      createForecastHour('2027-01-14T19:30', 10, 4),
      createForecastHour('2027-01-14T20:30', 0, 5),
      createForecastHour('2027-01-15T02:30', 40, 3),
    ];

    const ranking = rankWith({ forecastHours });

    for (const object of SKY_OBJECTS) {
      const scores = forecastHours.flatMap(({ hourAt, cloudPct, seeing }) =>
        Array.from({ length: 61 }, (_, minute) => {
          const time = new Date(Date.parse(hourAt) + minute * 60_000);
          const { altitudeDegrees } = computeObjectState(night, object, time);
          return altitudeDegrees > 15
            ? (altitudeDegrees / 90) * (1 - cloudPct / 100) * (seeing / 5)
            : 0;
        }),
      );
      expect(findTarget(ranking, object.id)?.score ?? 0).toBeCloseTo(Math.max(...scores), 3);
    }
  });

  it('orders targets by decreasing score', () => {
    const scores = rankWith({}).targets.map(({ score }) => score);

    expect(scores).toEqual(scores.toSorted((first, second) => second - first));
  });

  it('breaks ties by altitude under full cloud', () => {
    const { targets } = rankWith({
      forecastHours: [createForecastHour('2027-01-14T21:30', 100, 3)],
    });

    const altitudes = targets.map(({ altitudeDegrees }) => altitudeDegrees);
    expect(targets[0].score).toBe(0);
    expect(altitudes).toEqual(altitudes.toSorted((first, second) => second - first));
  });

  it.each([
    ['eye', ['m45']],
    ['binocular', ['m45', 'm35']],
    ['telescope', ['m45', 'm35', 'm1']],
  ])('applies minInstrument for %s', (instrument, expectedIds) => {
    const ranking = rankWith({ instrument });

    expect(['m45', 'm35', 'm1'].filter((id) => findTarget(ranking, id))).toEqual(expectedIds);
  });

  it.each([
    ['highlights', ['moon', 'jupiter', 'm42']],
    ['planets', ['jupiter']],
    ['stars', ['sirius']],
    ['deep_sky', ['m42', 'm36']],
  ])('applies the %s filter', (filter, expectedIds) => {
    const ranking = rankWith({ filter });

    expect(
      ['moon', 'jupiter', 'sirius', 'm42', 'm36'].filter((id) => findTarget(ranking, id)),
    ).toEqual(expectedIds);
  });

  it('is empty for a span in daylight', () => {
    const span = { startsAt: parseIst('2027-01-14T13:00'), endsAt: parseIst('2027-01-14T16:00') };

    expect(rankWith({ span })).toEqual({ darkSpan: null, usesForecast: false, targets: [] });
  });

  it.each([
    ['m33', '2027-01-22', true],
    ['m45', '2027-01-22', false],
    ['m33', '2027-01-08', false],
    ['m33', '2027-01-26', false],
  ])(
    'sets isWashedOutByMoon for %s on %s to %s without changing the score',
    (id, date, expected) => {
      const target = findTarget(rankWith({}, computeNight(IMPHAL, date)), id);

      expect(target.isWashedOutByMoon).toBe(expected);
      expect(target.score).toBe(target.altitudeDegrees / 90);
    },
  );
});
