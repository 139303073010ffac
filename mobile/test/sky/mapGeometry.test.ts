import { IMPHAL } from '@atiya/core/geography/coordinates';

import {
  createMapProjection,
  createPolylinePath,
  projectCoordinates,
} from '@/features/map/mapProjection';
import { computeTouchTarget } from '@/features/map/touchTargets';

function createCoordinates(latitudeDegrees, longitudeDegrees) {
  return { latitudeDegrees, longitudeDegrees };
}

/** One point per degree. */
function createWorldProjection(center) {
  const region = { center, latitudeSpanDegrees: 180, longitudeSpanDegrees: 360 };
  return createMapProjection(region, { width: 360, height: 180 });
}

it('splits a track that crosses the edge of a world map', () => {
  const projection = createWorldProjection(createCoordinates(0, 0));

  const path = createPolylinePath(projection, [
    createCoordinates(0, 175),
    createCoordinates(10, -175),
  ]);

  expect(path).toBe('M355 90 L365 80 M-5 90 L5 80 ');
});

it('joins a track across the antimeridian when that is inside the view', () => {
  const track = [createCoordinates(0, 175), createCoordinates(10, -175)];

  const path = createPolylinePath(createWorldProjection(createCoordinates(0, 180)), track);

  expect(path).toBe('M175 90 L185 80 ');
});

it('shows nothing beyond a pole', () => {
  const projection = createWorldProjection(createCoordinates(51, 0));

  expect(projectCoordinates(projection, createCoordinates(90, 0)).y).toBe(0);
});

it('shortens a degree of longitude by the cosine of the latitude on a regional map', () => {
  const region = { center: IMPHAL, latitudeSpanDegrees: 2, longitudeSpanDegrees: 2 };
  const projection = createMapProjection(region, { width: 200, height: 200 });

  const point = projectCoordinates(projection, createCoordinates(25.817, 94.937));

  expect(point).toEqual({ x: expect.closeTo(190.8, 1), y: expect.closeTo(0) });
});

it('gives two pins 14 pt apart adjacent 44 pt targets', () => {
  const pins = [
    { x: 100, y: 100 },
    { x: 114, y: 103 },
  ];

  expect(pins.map((pin) => computeTouchTarget(pin, pins))).toEqual([
    { left: 63, top: 78, width: 44, height: 44 },
    { left: 107, top: 81, width: 44, height: 44 },
  ]);
});

it('narrows the target of a pin between two close pins', () => {
  const pins = [80, 100, 130].map((x) => ({ x, y: 50 }));

  expect(computeTouchTarget(pins[1], pins)).toEqual({ left: 90, top: 28, width: 25, height: 44 });
});
