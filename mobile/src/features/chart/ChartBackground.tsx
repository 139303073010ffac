import type { LightLevel } from '@atiya/core/astronomy/twilight';
import type { ChartGeometry } from '@atiya/core/chart/chartGeometry';
import { type ReactElement, useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { milkyWayColor, skyGradients } from '@/theme/skyColors';

const MILKY_WAY_LAYER_OPACITY = 0.022;

type Props = { geometry: ChartGeometry; lightLevel: LightLevel };

export function ChartBackground({
  geometry: { horizon, milkyWayPaths },
  lightLevel,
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
    </>
  );
}
