import { FIRST_MAGNITUDE_STARS } from '../catalog/namedStars';
import type { NamedStar, SkyObject, SolarSystemObject } from '../catalog/skyObject';
import { PLANET_OBJECTS } from '../catalog/solarSystem';
import { findSpansAbove } from './altitudeSearch';
import { findSunBelowSpan } from './darkness';
import type { Night } from './night';
import { getObjectTrack, memoizePerObject } from './objectTrack';
import type { BodyPosition } from './positions';
import { clipSpans, isWithinSpan, type TimeSpan } from './timeSpan';
import { computeTrackPosition, getTrackRange } from './track';

// Below this altitude, extinction and terrain hide everything but the Moon.
const MIN_VISIBLE_ALTITUDE_DEGREES = 3;
const EARLY_TWILIGHT_SUN_ALTITUDE_DEGREES = -3;
const EARLY_TWILIGHT_MAGNITUDE_LIMIT = -2;
const CIVIL_DARKNESS_MAGNITUDE_LIMIT = 1.5;

/** `visible` means with the object's `minInstrument`. Every other value is the reason why not. */
export type Visibility = 'visible' | 'below_horizon' | 'daylight' | 'too_low' | 'twilight';

export type ObjectState<Subject extends SkyObject = SkyObject> = BodyPosition & {
  object: Subject;
  visibility: Visibility;
  /** When the object next becomes visible during this night; null if it does not. */
  appearsAt: Date | null;
};

/** The span in which the sky is dark enough for `object`. */
function findContrastSpan(night: Night, object: SkyObject, magnitude: number): TimeSpan | null {
  if (object.kind === 'deep_sky' || magnitude > CIVIL_DARKNESS_MAGNITUDE_LIMIT)
    return night.darkness;
  if (magnitude > EARLY_TWILIGHT_MAGNITUDE_LIMIT) return night.civilDarkness;
  return findSunBelowSpan(night.sunTrack, EARLY_TWILIGHT_SUN_ALTITUDE_DEGREES);
}

/** The spans in which `object` is visible, in time order. Only the Moon's include daytime. */
export const getVisibleSpans = memoizePerObject((night: Night, object): TimeSpan[] => {
  if (object.kind === 'moon') {
    const range = { ...getTrackRange(night.frame), endsAt: night.timeline.endsAt };
    return clipSpans(night.moonUpSpans, range);
  }
  const track = getObjectTrack(night.frame, object);
  const contrastSpan = findContrastSpan(night, object, track.getMagnitude(night.frame.midnightMs));
  return contrastSpan ? findSpansAbove(track, MIN_VISIBLE_ALTITUDE_DEGREES, contrastSpan) : [];
});

function getInvisibilityReason(
  night: Night,
  time: Date,
  altitudeDegrees: number,
  riseAltitudeDegrees: number,
): Visibility {
  if (altitudeDegrees < riseAltitudeDegrees) return 'below_horizon';
  if (!isWithinSpan(time, night.sunDown)) return 'daylight';
  return altitudeDegrees < MIN_VISIBLE_ALTITUDE_DEGREES ? 'too_low' : 'twilight';
}

/** `time` must be in `night` or in the daytime that precedes it. */
export function computeObjectState<Subject extends SkyObject>(
  night: Night,
  object: Subject,
  time: Date,
): ObjectState<Subject> {
  const timeMs = time.getTime();
  const track = getObjectTrack(night.frame, object);
  const { altitudeDegrees, azimuthDegrees } = computeTrackPosition(track, timeMs);
  const span = getVisibleSpans(night, object).find(({ endsAt }) => endsAt.getTime() >= timeMs);
  const isVisible = span !== undefined && span.startsAt.getTime() <= timeMs;
  return {
    object,
    altitudeDegrees,
    azimuthDegrees,
    magnitude: track.getMagnitude(timeMs),
    visibility: isVisible
      ? 'visible'
      : getInvisibilityReason(night, time, altitudeDegrees, track.riseAltitudeDegrees),
    appearsAt: span && !isVisible ? span.startsAt : null,
  };
}

function getAppearanceSortKey(state: ObjectState): number {
  if (state.visibility === 'visible') return Number.MIN_SAFE_INTEGER;
  return state.appearsAt?.getTime() ?? Number.MAX_SAFE_INTEGER;
}

function compareStates(first: ObjectState, second: ObjectState): number {
  return (
    getAppearanceSortKey(first) - getAppearanceSortKey(second) || first.magnitude - second.magnitude
  );
}

/** All seven planets: those visible at `time` by brightness, then the rest as they appear. */
export function listPlanetStates(night: Night, time: Date): ObjectState<SolarSystemObject>[] {
  return PLANET_OBJECTS.map((planet) => computeObjectState(night, planet, time)).sort(
    compareStates,
  );
}

/** First-magnitude stars visible at `time` by brightness, then those that appear later. */
export function listBrightStarStates(night: Night, time: Date): ObjectState<NamedStar>[] {
  return FIRST_MAGNITUDE_STARS.map((star) => computeObjectState(night, star, time))
    .filter((state) => state.visibility === 'visible' || state.appearsAt !== null)
    .sort(compareStates);
}
