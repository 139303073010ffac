type StarPathOptions = { seed: number; starCount: number; width: number; height: number };

/** Returns an SVG path of decorative dots. The same `seed` always gives the same dots. */
export function createStarPath({ seed, starCount, width, height }: StarPathOptions): string {
  let state = seed;
  function getNextFraction(): number {
    // The Park-Miller generator.
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  }

  return Array.from({ length: starCount }, () => {
    const x = (getNextFraction() * width).toFixed(1);
    const y = (getNextFraction() * height).toFixed(1);
    const radius = (0.4 + getNextFraction() * 0.7).toFixed(1);
    return `M${x} ${y}a${radius} ${radius} 0 1 0 .1 0z`;
  }).join('');
}
