import { formatPathPoint } from '@atiya/core/chart/pathFormat';
import {
  type ChartCircle,
  type ChartViewport,
  getAltitudeRadius,
  getHorizonCircle,
  projectPosition,
} from '@atiya/core/chart/viewport';
import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';

const GRID_ALTITUDES_DEGREES = [30, 60];

type Props = { viewport: ChartViewport };

/** A tick every 10° of azimuth, except at the compass letters. */
function buildTickPath(horizon: ChartCircle, facingAzimuthDegrees: number): string {
  let path = '';
  for (let azimuthDegrees = 0; azimuthDegrees < 360; azimuthDegrees += 10) {
    if (azimuthDegrees % 90 === 0) continue;
    const points = [2, azimuthDegrees % 30 === 0 ? 7 : 4].map((offset) => {
      const ring = { ...horizon, radius: horizon.radius + offset };
      const { x, y } = projectPosition(
        { altitudeDegrees: 0, azimuthDegrees },
        ring,
        facingAzimuthDegrees,
      );
      return formatPathPoint(x, y);
    });
    path += `M${points.join('L')}`;
  }
  return path;
}

/** The horizon and the altitude circles, which do not change with time. */
export const ChartGrid = memo(function ChartGrid({ viewport }: Props): ReactElement {
  const horizon = getHorizonCircle(viewport);
  const disc = { cx: horizon.x, cy: horizon.y, r: horizon.radius };

  return (
    <>
      <G fill="none" stroke={colors.border} strokeDasharray="2 6">
        {GRID_ALTITUDES_DEGREES.map((altitudeDegrees) => (
          <Circle key={altitudeDegrees} {...disc} r={getAltitudeRadius(altitudeDegrees, horizon)} />
        ))}
      </G>
      <G fill="none" stroke={colors.accent}>
        <Circle {...disc} strokeOpacity={0.7} />
        <Path d={buildTickPath(horizon, viewport.facingAzimuthDegrees)} strokeOpacity={0.45} />
      </G>
    </>
  );
});
