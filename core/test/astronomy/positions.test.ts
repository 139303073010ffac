import { describe, expect, it } from 'vitest';

import { getCompassDirection } from '../../src/astronomy/compass';
import { findConstellationName } from '../../src/astronomy/constellation';
import { computeDarknessWindow } from '../../src/astronomy/darkness';
import { computeTonight } from '../../src/astronomy/night';
import { computeBodyPosition } from '../../src/astronomy/positions';
import { findNextRise, findNextSet } from '../../src/astronomy/riseSet';
import { computeObjectState } from '../../src/astronomy/visibility';
import { findSkyObject } from '../../src/catalog/catalog';
import { IMPHAL } from '../../src/geography/coordinates';
import { readReferenceTable } from '../support/readReferenceTable';
import { computePositionErrorDegrees, parseRowObserver } from '../support/skyFixtures';

const rows = readReferenceTable('positions.csv').map((row) => ({
  ...row,
  object: findSkyObject(row.body.toLowerCase()),
  observer: parseRowObserver(row),
  time: new Date(row.time_utc),
}));
const bodyRows = rows.filter((row) => row.object.kind !== 'star');
const starRows = rows.filter((row) => row.object.kind === 'star');

const computeDirectly = ({ body, observer, time }) => computeBodyPosition(body, observer, time);
const computeFromTrack = ({ object, observer, time }) =>
  computeObjectState(computeTonight(observer, time), object, time);

describe.each([
  ['computeBodyPosition', computeDirectly, bodyRows, 0.02],
  ['interpolated body tracks', computeFromTrack, bodyRows, 0.02],
  ['precessed star tracks', computeFromTrack, starRows, 0.05],
])('%s', (_name, computePosition, referenceRows, toleranceDegrees) => {
  it(`matches every reference position within ${toleranceDegrees}°`, () => {
    const errors = referenceRows.map((row) =>
      computePositionErrorDegrees(computePosition(row), row),
    );

    expect(errors).not.toHaveLength(0);
    expect(Math.max(...errors)).toBeLessThan(toleranceDegrees);
  });

  it('matches every reference magnitude within 0.4', () => {
    const errors = referenceRows.map((row) =>
      Math.abs(computePosition(row).magnitude - row.magnitude),
    );

    expect(Math.max(...errors)).toBeLessThan(0.4);
  });
});

describe.each([
  ['computeBodyPosition', (observer, time) => computeBodyPosition('Mars', observer, time)],
  ['findNextRise', (observer, time) => findNextRise('Moon', observer, time)],
  ['findNextSet', (observer, time) => findNextSet('Moon', observer, time)],
  ['computeDarknessWindow', computeDarknessWindow],
])('input validation of %s', (_name, compute) => {
  const time = new Date('2027-01-14T15:30Z');

  it.each([
    [
      { ...IMPHAL, latitudeDegrees: 124.8 },
      time,
      'latitudeDegrees must be in [-90, 90], received 124.8',
    ],
    [
      { ...IMPHAL, longitudeDegrees: NaN },
      time,
      'longitudeDegrees must be in [-180, 180], received NaN',
    ],
    [IMPHAL, new Date(NaN), 'time must be a valid Date, received Invalid Date'],
  ])('throws a RangeError for %o at %s', (observer, inputTime, expectedMessage) => {
    expect(() => compute(observer, inputTime)).toThrow(new RangeError(expectedMessage));
  });
});

describe('getCompassDirection', () => {
  it.each([
    [22, 'N', 'north'],
    [23, 'NE', 'north-east'],
    [-90, 'W', 'west'],
    [359, 'N', 'north'],
  ])('maps azimuth %d° to %s', (azimuthDegrees, short, long) => {
    expect(getCompassDirection(azimuthDegrees)).toEqual({ short, long });
  });
});

describe('findConstellationName', () => {
  it.each([
    ['jupiter', 'Leo'],
    ['m42', 'Orion'],
  ])('locates %s in %s on 14 January 2027', (id, expectedName) => {
    expect(findConstellationName(findSkyObject(id), new Date('2027-01-14'))).toBe(expectedName);
  });
});
