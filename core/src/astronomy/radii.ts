export const SUN_RADIUS_KM = 695_700;
/** The mean radius. */
export const MOON_RADIUS_KM = 1737.4;
/** The equatorial radius. */
export const EARTH_RADIUS_KM = 6378.137;
