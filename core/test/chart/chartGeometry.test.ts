import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeNight, computeTonight } from '../../src/astronomy/night';
import { getTimeAtFraction } from '../../src/astronomy/timeSpan';
import { computeObjectState } from '../../src/astronomy/visibility';
import { findSkyObject } from '../../src/catalog/catalog';
import { computeChartGeometry } from '../../src/chart/chartGeometry';
import { findMarkerAt } from '../../src/chart/markers';
import { createAllSkyViewport, createFinderViewport, panViewport } from '../../src/chart/viewport';
import { IMPHAL, RADIANS_PER_DEGREE } from '../../src/geography/coordinates';
import { readReferenceTable } from '../support/readReferenceTable';
import { parseIst, parseRowObserver } from '../support/skyFixtures';

const night = computeNight(IMPHAL, '2027-01-14');
const time = parseIst('2027-01-14T21:00');
const viewport = createAllSkyViewport(360, 360);
const chart = computeChartGeometry(night, time, viewport);

const findMarker = ({ markers }, id) => markers.find(({ object }) => object.id === id);
const computeDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);

function parsePathPoints(path) {
  return [...path.matchAll(/[ML](\S+) (\S+) /g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

describe('computeChartGeometry', () => {
  it('projects every reference position stereographically, north up and east left', () => {
    for (const row of readReferenceTable('positions.csv')) {
      const rowTime = new Date(row.time_utc);
      const selectedObjectId = row.body.toLowerCase();
      const rowNight = computeTonight(parseRowObserver(row), rowTime);
      const distance = 160 * Math.tan(((90 - row.altitude_degrees) / 2) * RADIANS_PER_DEGREE);
      const azimuth = row.azimuth_degrees * RADIANS_PER_DEGREE;
      const expected = {
        x: 180 - distance * Math.sin(azimuth),
        y: 180 - distance * Math.cos(azimuth),
      };

      const geometry = computeChartGeometry(rowNight, rowTime, viewport, { selectedObjectId });

      const marker = findMarker(geometry, selectedObjectId);
      if (row.altitude_degrees < 0) expect(marker).toBeUndefined();
      else expect(computeDistance(marker, expected)).toBeLessThan(0.1);
    }
  });

  it('draws Betelgeuse in an orange star path, at its marker', () => {
    const marker = findMarker(chart, 'betelgeuse');

    const starPath = chart.starPaths.find(({ path }) =>
      parsePathPoints(path).some((point) => computeDistance(point, marker) < 0.2),
    );

    expect(starPath.color).toBe('orange');
  });

  it('draws hundreds of stars in at most 15 paths', () => {
    expect(chart.starPaths.length).toBeLessThanOrEqual(15);
    expect(chart.starPaths.flatMap(({ path }) => parsePathPoints(path)).length).toBeGreaterThan(
      400,
    );
  });

  it('clips constellation lines at the horizon', () => {
    const distances = parsePathPoints(chart.constellationPath).map((point) =>
      computeDistance(point, chart.horizon),
    );

    expect(Math.max(...distances)).toBeLessThan(chart.horizon.radius + 0.2);
    expect(
      distances.filter((distance) => distance > chart.horizon.radius - 0.2).length,
    ).toBeGreaterThan(10);
  });

  it('adds constellation names and deep-sky objects when zoomed in', () => {
    const listTexts = ({ labels }) =>
      labels.map(({ text }) => text).filter((text) => ['Taurus', 'M37'].includes(text));

    const zoomedChart = computeChartGeometry(night, time, { ...viewport, zoom: 3 });

    expect(listTexts(chart)).toEqual([]);
    expect(listTexts(zoomedChart)).toEqual(['M37', 'Taurus']);
  });

  it('labels neighbouring planets on the chart of a 320 pt screen', () => {
    const { labels } = computeChartGeometry(night, time, createAllSkyViewport(296, 296));

    expect(labels.map(({ text }) => text)).toEqual(expect.arrayContaining(['Mars', 'Jupiter']));
  });

  it('keeps labels inside the view and apart for any viewport and time', () => {
    const viewports = fc.record({
      width: fc.integer({ min: 280, max: 430 }),
      height: fc.integer({ min: 180, max: 900 }),
      zoom: fc.integer({ min: 1, max: 8 }),
      center: fc.record({ altitudeDegrees: fc.nat(90), azimuthDegrees: fc.nat(359) }),
      facingAzimuthDegrees: fc.nat(359),
    });

    fc.assert(
      fc.property(viewports, fc.nat(100), (view, percent) => {
        const chartTime = getTimeAtFraction(night.frame.period, percent / 100);

        const { labels } = computeChartGeometry(night, chartTime, view);

        for (const { left, top, right, bottom } of labels.map(({ bounds }) => bounds)) {
          const intersecting = labels.filter(
            ({ bounds }) =>
              Math.max(left, bounds.left) < Math.min(right, bounds.right) &&
              Math.max(top, bounds.top) < Math.min(bottom, bounds.bottom),
          );
          expect(intersecting).toHaveLength(1);
          expect(
            Math.min(left, top, view.width - right, view.height - bottom),
          ).toBeGreaterThanOrEqual(0);
        }
      }),
      { seed: 1 },
    );
  });

  it.each(['m79', 'm43', 'm32', 'uranus'])('centres and labels %s in its finder view', (id) => {
    const finder = createFinderViewport(
      350,
      190,
      computeObjectState(night, findSkyObject(id), time),
    );

    const geometry = computeChartGeometry(night, time, finder, { selectedObjectId: id });

    expect(computeDistance(findMarker(geometry, id), { x: 175, y: 95 })).toBeLessThan(0.01);
    expect(geometry.labels.map(({ text }) => text)).toContain(findSkyObject(id).name);
  });
});

describe('viewport', () => {
  const rigel = findMarker(chart, 'rigel');
  const findRigelIn = (view) => findMarker(computeChartGeometry(night, time, view), 'rigel');

  it('draws the facing azimuth at the bottom', () => {
    const { labels } = computeChartGeometry(night, time, { ...viewport, facingAzimuthDegrees: 90 });

    const eastLabel = labels.find(({ text }) => text === 'E');
    expect(eastLabel.x).toBeCloseTo(180);
    expect(eastLabel.y).toBeGreaterThan(340);
  });

  it('moves the sky by the pan translation', () => {
    const marker = findRigelIn(panViewport(viewport, { x: 30, y: -20 }));

    expect(computeDistance(marker, { x: rigel.x + 30, y: rigel.y - 20 })).toBeLessThan(0.01);
  });

  it('stops panning at the horizon', () => {
    expect(panViewport(viewport, { x: 5000, y: 0 }).center.altitudeDegrees).toBe(0);
  });
});

describe('findMarkerAt', () => {
  it('selects the marker nearest to a tap', () => {
    const { x, y } = findMarker(chart, 'jupiter');

    expect(findMarkerAt(chart.markers, { x: x + 8, y: y + 12 }).object.id).toBe('jupiter');
  });

  it('returns null for a tap far from every marker', () => {
    expect(findMarkerAt(chart.markers, { x: 0, y: 0 })).toBeNull();
  });
});
