/** The fields of iss.tle, read from its columns. */
export const REFERENCE_ELEMENTS = {
  epochAt: '2026-11-08T04:12:35.430Z',
  meanMotionRevolutionsPerDay: 15.49256954,
  eccentricity: 0.0007219,
  inclinationDegrees: 51.632,
  ascendingNodeDegrees: 307.5621,
  argumentOfPerigeeDegrees: 1.6306,
  meanAnomalyDegrees: 358.4705,
  dragTermPerEarthRadius: 0.00023266,
};

export function addDaysToEpoch(dayCount) {
  return new Date(Date.parse(REFERENCE_ELEMENTS.epochAt) + dayCount * 86_400_000);
}
