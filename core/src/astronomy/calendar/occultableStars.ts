import {
  Body,
  C_AUDAY,
  HelioState,
  MakeTime,
  Spherical,
  Vector,
  VectorFromSphere,
} from 'astronomy-engine';
import { daysInYear } from 'date-fns/constants';

import { RADIANS_PER_DEGREE } from '../../geography/coordinates';
import { type Ephemeris, memoizeByTime } from './ephemeris';

type Astrometry = [
  rightAscensionDegrees: number,
  declinationDegrees: number,
  eastwardMilliarcsecondsPerYear: number,
  northwardMilliarcsecondsPerYear: number,
];

/**
 * The first-magnitude stars in the Moon's path, and the brightest of the Pleiades, from Hipparcos
 * (ESA 1997) at epoch J2000. An error of 1″ moves a contact by 2 s or more, so these need the
 * proper motion and aberration that the chart's stars do without.
 */
const OCCULTABLE_STARS: Record<string, Astrometry> = {
  Alcyone: [56.87115, 24.10514, 19, -43],
  Aldebaran: [68.98016, 16.5093, 63, -189],
  Regulus: [152.09296, 11.96721, -249, 5],
  Spica: [201.29825, -11.16132, -43, -32],
  Antares: [247.35192, -26.432, -10, -23],
};

const MILLIARCSECONDS_PER_DEGREE = 3_600_000;
// Far enough for a star to show no diurnal parallax.
const STAR_DISTANCE_AU = 1e6;
const LIGHT_TIME_DAYS = STAR_DISTANCE_AU / C_AUDAY;

function computeApparentVector(astrometry: Astrometry, date: Date): Vector {
  const [rightAscensionDegrees, declinationDegrees, eastwardRate, northwardRate] = astrometry;
  const time = MakeTime(date);
  const rateScale = time.tt / daysInYear / MILLIARCSECONDS_PER_DEGREE;
  const position = new Spherical(
    declinationDegrees + northwardRate * rateScale,
    rightAscensionDegrees +
      (eastwardRate * rateScale) / Math.cos(declinationDegrees * RADIANS_PER_DEGREE),
    STAR_DISTANCE_AU,
  );
  const { x, y, z } = VectorFromSphere(position, time);
  const { vx, vy, vz } = HelioState(Body.Earth, time);
  return new Vector(
    x + vx * LIGHT_TIME_DAYS,
    y + vy * LIGHT_TIME_DAYS,
    z + vz * LIGHT_TIME_DAYS,
    time,
  );
}

export function createStarTargets(): { name: string; ephemeris: Ephemeris }[] {
  return Object.entries(OCCULTABLE_STARS).map(([name, astrometry]) => ({
    name,
    ephemeris: memoizeByTime((time) => computeApparentVector(astrometry, time)),
  }));
}
