/** Reduces an angle to [0, 360). */
export function normalizeDegrees(angleDegrees: number): number {
  return ((angleDegrees % 360) + 360) % 360;
}

/** Reduces an angle to [-180, 180). */
export function normalizeSignedDegrees(angleDegrees: number): number {
  return normalizeDegrees(angleDegrees + 180) - 180;
}
