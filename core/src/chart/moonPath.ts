/** The radius of the disc that `buildPhasePath` draws around the origin. */
export const PHASE_PATH_RADIUS = 50;

/** An SVG path over `areaFraction` of a disc, from its top limb to an elliptical terminator. */
export function buildPhasePath(areaFraction: number): string {
  const radius = PHASE_PATH_RADIUS;
  const terminatorRadius = (radius * Math.abs(1 - 2 * areaFraction)).toFixed(2);
  const sweepFlag = areaFraction > 0.5 ? 1 : 0;
  return (
    `M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0` +
    `A${radius} ${terminatorRadius} 0 0 ${sweepFlag} ${-radius} 0Z`
  );
}
