import { type Coordinates, IMPHAL } from '@atiya/core/geography/coordinates';
import { MANIPUR_OUTLINE, NEIGHBOR_STATE_OUTLINES } from '@atiya/core/geography/outlines';
import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { mapColors } from '@/theme/mapColors';
import { colors } from '@/theme/tokens';

import { createPolylinePath, type MapProjection, projectCoordinates } from './mapProjection';

const GLOW_STROKE_WIDTHS = [14, 9, 4];

type Props = { projection: MapProjection };

function createOutlinePath(projection: MapProjection, outlines: Coordinates[][]): string {
  return outlines.map((outline) => `${createPolylinePath(projection, outline)}Z`).join('');
}

export function ManipurLayer({ projection }: Props): ReactElement {
  const gradientId = useId();
  const statePath = createOutlinePath(projection, [MANIPUR_OUTLINE]);
  const city = projectCoordinates(projection, IMPHAL);

  return (
    <G strokeLinejoin="round">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={mapColors.stateCenter} />
          <Stop offset={1} stopColor={mapColors.stateEdge} />
        </RadialGradient>
      </Defs>
      <Rect width={projection.width} height={projection.height} fill={mapColors.surroundings} />
      <Path
        d={createOutlinePath(projection, NEIGHBOR_STATE_OUTLINES)}
        fill={mapColors.neighbor}
        stroke={mapColors.neighborBorder}
        strokeWidth={0.8}
      />
      {GLOW_STROKE_WIDTHS.map((strokeWidth) => (
        <Path
          key={strokeWidth}
          d={statePath}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.04}
          strokeWidth={strokeWidth}
        />
      ))}
      <Path d={statePath} fill={`url(#${gradientId})`} stroke={colors.accent} strokeOpacity={0.7} />
      <Circle cx={city.x} cy={city.y} r={3.5} fill="none" stroke={colors.bodyText} />
      <Circle cx={city.x} cy={city.y} r={1.3} fill={colors.bodyText} />
    </G>
  );
}
