import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { computeDarknessWindow, findTonightDate } from '../../src/astronomy/darkness';
import { computeMonthOfNights } from '../../src/astronomy/monthOfNights';
import { computeNight, computeTonight, isMoonUp } from '../../src/astronomy/night';
import { getDurationMs, intersectSpans } from '../../src/astronomy/timeSpan';
import { getLightLevel } from '../../src/astronomy/twilight';
import { IMPHAL } from '../../src/geography/coordinates';
import { readReferenceTable } from '../support/readReferenceTable';
import { expectTimeNear, parseIst, parseRowObserver } from '../support/skyFixtures';
import { KIRUNA, STOCKHOLM } from '../support/testSites';

const PERIOD_DURATION_MS = 86_400_000;

describe('darkness', () => {
  it('matches every reference row within 10 s', () => {
    for (const row of readReferenceTable('darkness.csv')) {
      const night = computeNight(parseRowObserver(row), row.local_date);

      const span = row.threshold_degrees === '-12' ? night.darkness : night.fullDarkness;
      if (row.state === 'bounded') {
        expectTimeNear(span.startsAt, row.start_utc, 10);
        expectTimeNear(span.endsAt, row.end_utc, 10);
      } else {
        expect(span && getDurationMs(span)).toBe(row.state === 'none' ? null : PERIOD_DURATION_MS);
      }
    }
  });

  it('returns the night in progress after midnight', () => {
    const darkness = computeDarknessWindow(IMPHAL, new Date('2027-01-08T18:45Z'));

    expectTimeNear(darkness.startsAt, parseIst('2027-01-08T17:34'));
    expectTimeNear(darkness.endsAt, parseIst('2027-01-09T05:08'));
  });

  it('is null in Stockholm at the June solstice', () => {
    expect(computeDarknessWindow(STOCKHOLM, new Date('2027-06-21T12:00Z'))).toBeNull();
  });

  it.each([
    ['05:50', '2027-01-08'],
    ['06:10', '2027-01-09'],
    ['14:00', '2027-01-09'],
  ])('at %s on 9 January, tonight is the night of %s', (clockTime, expectedDate) => {
    expect(findTonightDate(IMPHAL, parseIst(`2027-01-09T${clockTime}`))).toBe(expectedDate);
  });
});

describe('computeNight', () => {
  it('has darkness and a 24-hour timeline when the Sun never rises', () => {
    const night = computeTonight(KIRUNA, new Date('2027-12-18T12:00Z'));

    expectTimeNear(night.darkness.startsAt, '2027-12-18T14:46Z');
    expectTimeNear(night.darkness.endsAt, '2027-12-19T06:26Z');
    expect(night).toMatchObject({ sunsetAt: null, sunriseAt: null });
    expect(getDurationMs(night.timeline)).toBe(PERIOD_DURATION_MS);
  });

  it('has a 24-hour timeline of daylight when the Sun never sets', () => {
    const night = computeNight(KIRUNA, '2027-06-21');

    expect(getDurationMs(night.timeline)).toBe(PERIOD_DURATION_MS);
    expect(getLightLevel(night, new Date(night.frame.midnightMs))).toBe('day');
  });

  it('does not depend on the time zone of the device', () => {
    const [imphalResult, losAngelesResult] = ['Asia/Kolkata', 'America/Los_Angeles'].map((zone) => {
      vi.stubEnv('TZ', zone);
      return JSON.stringify(computeTonight(IMPHAL, parseIst('2027-01-09T08:00')));
    });

    expect(losAngelesResult).toBe(imphalResult);
  });

  it.each([
    ['2027-01-30', ['set', 'rise'], '2027-01-30T10:52', '2027-01-31T00:53'],
    ['2027-01-16', ['rise', 'set'], '2027-01-16T10:48', '2027-01-17T00:22'],
  ])('orders the Moon events of %s as %j', (date, expectedKinds, firstTime, secondTime) => {
    const { moonEvents } = computeNight(IMPHAL, date);

    expect(moonEvents.map(({ kind }) => kind)).toEqual(expectedKinds);
    expectTimeNear(moonEvents[0].time, parseIst(firstTime));
    expectTimeNear(moonEvents[1].time, parseIst(secondTime));
  });

  it('is moonless from moonset to the end of darkness', () => {
    const { moonlessSpans } = computeNight(IMPHAL, '2027-01-14');

    expect(moonlessSpans).toHaveLength(1);
    expectTimeNear(moonlessSpans[0].startsAt, parseIst('2027-01-14T22:25'));
    expectTimeNear(moonlessSpans[0].endsAt, parseIst('2027-01-15T05:08'));
  });

  it.each([
    ['09:37', false],
    ['09:43', true],
  ])('at %s on the preceding day, isMoonUp is %s', (clockTime, expected) => {
    const night = computeNight(IMPHAL, '2027-01-14');

    expect(isMoonUp(night, parseIst(`2027-01-14T${clockTime}`))).toBe(expected);
  });

  it.each(['2027-02-30', '14/01/2027', ''])('throws a RangeError for the date "%s"', (date) => {
    expect(() => computeNight(IMPHAL, date)).toThrow(RangeError);
  });

  it('nests each darker span inside the lighter one at any site and time', () => {
    const times = fc.date({ min: new Date('2027'), max: new Date('2030'), noInvalidDate: true });

    fc.assert(
      fc.property(
        fc.integer({ min: -90, max: 90 }),
        fc.integer({ min: -180, max: 180 }),
        times,
        (latitudeDegrees, longitudeDegrees, time) => {
          const night = computeTonight({ latitudeDegrees, longitudeDegrees }, time);

          const { timeline, sunDown, civilDarkness, darkness, fullDarkness } = night;
          expect(intersectSpans(sunDown, timeline)).toEqual(sunDown);
          expect(intersectSpans(civilDarkness, sunDown)).toEqual(civilDarkness);
          expect(intersectSpans(darkness, civilDarkness)).toEqual(darkness);
          expect(intersectSpans(fullDarkness, darkness)).toEqual(fullDarkness);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('computeMonthOfNights', () => {
  function runMonth(month) {
    const task = computeMonthOfNights(IMPHAL, month);
    for (let yieldCount = 0; ; yieldCount++) {
      const { done, value } = task.next();
      if (done) return { summaries: value, yieldCount };
    }
  }

  it('yields once for each night of a leap February', () => {
    const { summaries, yieldCount } = runMonth('2028-02');

    expect(yieldCount).toBe(29);
    expect(summaries.at(-1).date).toBe('2028-02-29');
  });

  it.each([
    ['2027-01-08', 'New Moon', 11.57],
    ['2027-01-14', 'First quarter', 6.72],
    ['2027-01-22', 'Full Moon', 0],
  ])('summarises %s as %s with %d moonless hours', (date, phaseName, moonlessHours) => {
    const summary = runMonth('2027-01').summaries.find((night) => night.date === date);

    expect(summary.moonPhase.phaseName).toBe(phaseName);
    expect(summary.moonlessHours).toBeCloseTo(moonlessHours, 1);
  });
});
