import { buildPhasePath, PHASE_PATH_RADIUS } from '@atiya/core/chart/moonPath';
import type { ChartCircle } from '@atiya/core/chart/viewport';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { moonColors } from '@/theme/skyColors';

type Props = {
  disc: ChartCircle;
  illuminationFraction: number;
  /** Clockwise from the top. */
  brightLimbAngleDegrees: number;
};

/** A flat Moon that stays legible at small sizes. It must be inside an `Svg`. */
export function MoonSymbol({
  disc,
  illuminationFraction,
  brightLimbAngleDegrees,
}: Props): ReactElement {
  const scale = disc.radius / PHASE_PATH_RADIUS;

  return (
    <G
      transform={`translate(${disc.x} ${disc.y}) rotate(${brightLimbAngleDegrees}) scale(${scale})`}
    >
      <Circle r={PHASE_PATH_RADIUS} fill={moonColors.unlit} />
      <Path d={buildPhasePath(illuminationFraction)} fill={moonColors.lit} />
    </G>
  );
}
