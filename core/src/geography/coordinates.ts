/** WGS84 degrees; latitude is positive north and longitude positive east. */
export type Coordinates = { latitudeDegrees: number; longitudeDegrees: number };

export const IMPHAL: Coordinates = { latitudeDegrees: 24.817, longitudeDegrees: 93.937 };

export const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_MEAN_RADIUS_KM = 6371.0088;

/** Rounds to 2 decimals (about 1 km), the most precision that the app stores or sends. */
export function roundCoordinates(coordinates: Coordinates): Coordinates {
  return {
    latitudeDegrees: Number(coordinates.latitudeDegrees.toFixed(2)),
    longitudeDegrees: Number(coordinates.longitudeDegrees.toFixed(2)),
  };
}

/** Great-circle distance, by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const fromLatitude = from.latitudeDegrees * RADIANS_PER_DEGREE;
  const toLatitude = to.latitudeDegrees * RADIANS_PER_DEGREE;
  const longitudeDifference = (to.longitudeDegrees - from.longitudeDegrees) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLatitude - fromLatitude) / 2) ** 2 +
    Math.cos(fromLatitude) * Math.cos(toLatitude) * Math.sin(longitudeDifference / 2) ** 2;
  return 2 * EARTH_MEAN_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
