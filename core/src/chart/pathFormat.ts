const STEPS_PER_UNIT = 10;
const CACHED_STEP_COUNT = 1024 * STEPS_PER_UNIT;

// Without a JIT, converting fractional numbers to strings is the largest cost of a slider step.
const coordinateStrings = Array.from<string | undefined>({ length: CACHED_STEP_COUNT });

function formatAndCacheCoordinate(stepCount: number): string {
  const text = `${stepCount / STEPS_PER_UNIT} `;
  if (stepCount >= 0 && stepCount < CACHED_STEP_COUNT) coordinateStrings[stepCount] = text;
  return text;
}

/** Formats a point for an SVG path, truncated to a tenth of a unit. */
export function formatPathPoint(x: number, y: number): string {
  const xSteps = (x * STEPS_PER_UNIT) | 0;
  const ySteps = (y * STEPS_PER_UNIT) | 0;
  return (
    (coordinateStrings[xSteps] ?? formatAndCacheCoordinate(xSteps)) +
    (coordinateStrings[ySteps] ?? formatAndCacheCoordinate(ySteps))
  );
}
