import { describe, expect, it } from 'vitest';

import { findIssPasses, findVisibleIssPasses } from '../../../src/astronomy/iss/passes';
import { IMPHAL } from '../../../src/geography/coordinates';
import { measureError, measureErrorSeconds } from '../../support/measureError';
import { readReferenceTable } from '../../support/readReferenceTable';
import { runToCompletion } from '../../support/runToCompletion';
import { addDaysToEpoch, REFERENCE_ELEMENTS } from './referenceOrbit';

const PASS_ROWS = readReferenceTable('iss-passes.csv');
const TABLE_END = addDaysToEpoch(5);

function listPasses(now, observer = IMPHAL) {
  return runToCompletion(findIssPasses(REFERENCE_ELEMENTS, observer, now));
}

function listVisiblePasses(now) {
  return runToCompletion(findVisibleIssPasses(REFERENCE_ELEMENTS, IMPHAL, now));
}

describe('findIssPasses', () => {
  const passes = listPasses(addDaysToEpoch(0));

  it('finds as many passes as the table', () => {
    expect(passes.filter((pass) => pass.endsAt < TABLE_END)).toHaveLength(17);
  });

  it.each([...PASS_ROWS.entries()])('matches pass %i of the table', (index, row) => {
    const pass = passes[index];

    expect(measureErrorSeconds(pass.startsAt, row.rise_utc)).toBeLessThan(5);
    expect(measureErrorSeconds(pass.peakAt, row.culmination_utc)).toBeLessThan(5);
    expect(measureErrorSeconds(pass.endsAt, row.set_utc)).toBeLessThan(5);
    expect(measureError(pass.startAzimuthDegrees, row.rise_azimuth_degrees)).toBeLessThan(0.5);
    expect(measureError(pass.peakAltitudeDegrees, row.max_altitude_degrees)).toBeLessThan(0.5);
    expect(measureError(pass.endAzimuthDegrees, row.set_azimuth_degrees)).toBeLessThan(0.5);
  });

  it('stops 14 days after the epoch', () => {
    const lastEndMs = listPasses(addDaysToEpoch(12)).at(-1).endsAt.getTime();

    expect(lastEndMs).toBeGreaterThan(addDaysToEpoch(13).getTime());
    expect(lastEndMs).toBeLessThanOrEqual(addDaysToEpoch(14).getTime());
  });

  it('finds none for an element set 30 days old', () => {
    expect(listPasses(addDaysToEpoch(30))).toEqual([]);
  });

  it('finds none at the North Pole', () => {
    expect(listPasses(addDaysToEpoch(0), { latitudeDegrees: 90, longitudeDegrees: 0 })).toEqual([]);
  });
});

describe('findVisibleIssPasses', () => {
  const passes = listVisiblePasses(addDaysToEpoch(0));
  const visibleRows = PASS_ROWS.filter((row) => row.visible === 'true');

  it('finds as many visible passes as the table', () => {
    expect(passes.filter((pass) => pass.endsAt < TABLE_END)).toHaveLength(4);
  });

  it.each([...visibleRows.entries()])('matches visible pass %i of the table', (index, row) => {
    const pass = passes[index];
    const expectedSeconds =
      (Date.parse(row.visible_end_utc) - Date.parse(row.visible_start_utc)) / 1000;

    expect(measureErrorSeconds(pass.startsAt, row.visible_start_utc)).toBeLessThan(5);
    expect(measureErrorSeconds(pass.endsAt, row.visible_end_utc)).toBeLessThan(5);
    expect(measureError(pass.durationSeconds, expectedSeconds)).toBeLessThan(5);
  });

  it('peaks at shadow entry when the culmination is in shadow', () => {
    const [pass] = listVisiblePasses(new Date('2026-11-09T12:00:00Z'));

    expect(pass.peakAt).toEqual(pass.endsAt);
    expect(pass.peakAltitudeDegrees).toBeLessThan(18.05);
  });

  it('returns a pass in progress unchanged', () => {
    expect(listVisiblePasses(new Date('2026-11-08T12:05:00Z'))).toEqual(passes);
  });

  it('drops a pass that has entered the shadow but not set', () => {
    expect(listVisiblePasses(new Date('2026-11-08T12:06:00Z'))).toEqual(passes.slice(1));
  });
});
