import type { LightLevel } from '@atiya/core/astronomy/twilight';
import type { ChartGeometry } from '@atiya/core/chart/chartGeometry';
import { formatPathPoint } from '@atiya/core/chart/pathFormat';
import { type ChartCircle, getAltitudeRadius, projectPosition } from '@atiya/core/chart/viewport';
import { type ReactElement, useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { milkyWayColor, skyGradients } from '@/theme/skyColors';
import { colors } from '@/theme/tokens';

const GRID_ALTITUDES_DEGREES = [30, 60];
const MILKY_WAY_LAYER_OPACITY = 0.022;

type Props = { geometry: ChartGeometry; lightLevel: LightLevel; facingAzimuthDegrees: number };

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

export function ChartBackground({
  geometry: { horizon, milkyWayPaths },
  lightLevel,
  facingAzimuthDegrees,
}: Props): ReactElement {
  const gradientId = useId();
  const clipId = useId();
  const [zenithColor, horizonColor] = skyGradients[lightLevel];
  const disc = { cx: horizon.x, cy: horizon.y, r: horizon.radius };

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" {...disc}>
          <Stop offset={0.55} stopColor={zenithColor} />
          <Stop offset={1} stopColor={horizonColor} />
        </RadialGradient>
        <ClipPath id={clipId}>
          <Circle {...disc} />
        </ClipPath>
      </Defs>
      <Circle {...disc} fill={`url(#${gradientId})`} />
      <G
        clipPath={`url(#${clipId})`}
        fill="none"
        stroke={milkyWayColor}
        strokeOpacity={MILKY_WAY_LAYER_OPACITY}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {milkyWayPaths.map(({ id, path, strokeWidth }) => (
          <Path key={id} d={path} strokeWidth={strokeWidth} />
        ))}
      </G>
      <G fill="none" stroke={colors.border} strokeDasharray="2 6">
        {GRID_ALTITUDES_DEGREES.map((altitudeDegrees) => (
          <Circle key={altitudeDegrees} {...disc} r={getAltitudeRadius(altitudeDegrees, horizon)} />
        ))}
      </G>
      <G fill="none" stroke={colors.accent}>
        <Circle {...disc} strokeOpacity={0.7} />
        <Path d={buildTickPath(horizon, facingAzimuthDegrees)} strokeOpacity={0.45} />
      </G>
    </>
  );
}
