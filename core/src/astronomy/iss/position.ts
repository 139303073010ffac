import { eciToGeodetic, gstime, radiansToDegrees } from 'satellite.js';

import type { Coordinates } from '../../geography/coordinates';
import type { OrbitElements } from '../../schemas/orbitElements';
import { getOrbitFreshness } from './orbitAge';
import { createPropagator, type Propagator } from './propagator';

/** The sub-satellite point, the height above the WGS84 ellipsoid, and the inertial speed. */
export type IssPosition = Coordinates & { altitudeKm: number; speedKmPerSecond: number };

const TRACK_STEP_MS = 60_000;

function propagatePosition(propagate: Propagator, time: Date): IssPosition | null {
  const state = propagate(time.getTime());
  if (!state) return null;
  const { latitude, longitude, height } = eciToGeodetic(state.position, gstime(time));
  return {
    latitudeDegrees: radiansToDegrees(latitude),
    longitudeDegrees: radiansToDegrees(longitude),
    altitudeKm: height,
    speedKmPerSecond: Math.hypot(state.velocity.x, state.velocity.y, state.velocity.z),
  };
}

/** Returns null when `elements` have expired at `time`, or describe a decayed orbit. */
export function computeIssPosition(elements: OrbitElements, time: Date): IssPosition | null {
  if (getOrbitFreshness(elements, time) === 'expired') return null;
  return propagatePosition(createPropagator(elements), time);
}

/** The ISS always moves east, so a fall in longitude is a crossing of the antimeridian. */
function splitAtAntimeridian(points: Coordinates[]): Coordinates[][] {
  let segment: Coordinates[] = [];
  const segments = [segment];
  for (const point of points) {
    const previous = segment[segment.length - 1];
    if (previous && point.longitudeDegrees < previous.longitudeDegrees) {
      const fraction =
        (180 - previous.longitudeDegrees) /
        (point.longitudeDegrees + 360 - previous.longitudeDegrees);
      const latitudeDegrees =
        previous.latitudeDegrees + fraction * (point.latitudeDegrees - previous.latitudeDegrees);
      segment.push({ latitudeDegrees, longitudeDegrees: 180 });
      segment = [{ latitudeDegrees, longitudeDegrees: -180 }];
      segments.push(segment);
    }
    segment.push(point);
  }
  return segments.filter(({ length }) => length > 1);
}

/**
 * Returns polylines with a point each minute, split at the antimeridian so that each one reaches
 * the map's edge. Times at which `elements` have expired are left out.
 */
export function computeIssGroundTrack(
  elements: OrbitElements,
  startsAt: Date,
  endsAt: Date,
): Coordinates[][] {
  const propagate = createPropagator(elements);
  const points: Coordinates[] = [];
  for (let timeMs = startsAt.getTime(); timeMs <= endsAt.getTime(); timeMs += TRACK_STEP_MS) {
    const time = new Date(timeMs);
    const position = propagatePosition(propagate, time);
    if (!position || getOrbitFreshness(elements, time) === 'expired') continue;
    const { latitudeDegrees, longitudeDegrees } = position;
    points.push({ latitudeDegrees, longitudeDegrees });
  }
  return splitAtAntimeridian(points);
}
