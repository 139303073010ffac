import type { Night } from '@atiya/core/astronomy/night';
import { getSpanFraction, isWithinSpan } from '@atiya/core/astronomy/timeSpan';
import { computeObjectState } from '@atiya/core/astronomy/visibility';
import type { SkyObject } from '@atiya/core/catalog/skyObject';
import { buildAltitudePaths, getAltitudeY } from '@atiya/core/chart/altitudePlot';
import { type ReactElement, useMemo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';

const PLOT_WIDTH = 54;
const PLOT_HEIGHT = 26;
const DOT_RADIUS = 3;
const WIDTH = PLOT_WIDTH + 2 * DOT_RADIUS;
const HEIGHT = PLOT_HEIGHT + 2 * DOT_RADIUS;

type Props = { night: Night; object: SkyObject; time: Date };

/** Altitude from sunset to sunrise, with a dot at `time` when that is during the night. */
export function AltitudeSparkline({ night, object, time }: Props): ReactElement {
  const { linePath, areaPath } = useMemo(
    () => buildAltitudePaths(night, object, PLOT_WIDTH, PLOT_HEIGHT),
    [night, object],
  );

  return (
    <Svg
      width={WIDTH}
      height={HEIGHT}
      viewBox={`${-DOT_RADIUS} ${-DOT_RADIUS} ${WIDTH} ${HEIGHT}`}
      aria-hidden
    >
      <Path d={areaPath} fill={colors.accentFill} />
      <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={1.3} />
      {isWithinSpan(time, night.timeline) && (
        <Circle
          cx={PLOT_WIDTH * getSpanFraction(night.timeline, time)}
          cy={getAltitudeY(computeObjectState(night, object, time).altitudeDegrees, PLOT_HEIGHT)}
          r={DOT_RADIUS}
          fill={colors.highlight}
        />
      )}
    </Svg>
  );
}
