import { computeMoonOrientation } from '@atiya/core/astronomy/moonOrientation';
import { computeMoonPhase } from '@atiya/core/astronomy/moonPhase';
import type { Night } from '@atiya/core/astronomy/night';
import type { ChartGeometry } from '@atiya/core/chart/chartGeometry';
import { SELECTION_RING_RADIUS } from '@atiya/core/chart/labels';
import type { ChartMarker } from '@atiya/core/chart/markers';
import { RADIANS_PER_DEGREE } from '@atiya/core/geography/coordinates';
import type { ReactElement } from 'react';
import { Circle, type CircleProps } from 'react-native-svg';

import { MoonSymbol } from '@/features/sky/MoonSymbol';
import { planetColors, starColors } from '@/theme/skyColors';
import { colors } from '@/theme/tokens';

const SUN_RADIUS = 9;

type Props = { night: Night; time: Date; geometry: ChartGeometry; highlightedObjectId?: string };

function createGlowPaint(color: string | undefined, radius: number): CircleProps {
  return { fill: color, stroke: color, strokeOpacity: 0.18, strokeWidth: 2 * radius };
}

export function ChartSymbols({
  night,
  time,
  geometry: { horizon, sun, markers },
  highlightedObjectId,
}: Props): ReactElement {
  const highlightedMarker = markers.find(({ object }) => object.id === highlightedObjectId);

  function renderMoon(marker: ChartMarker): ReactElement {
    const zenithAngleDegrees =
      Math.atan2(horizon.x - marker.x, marker.y - horizon.y) / RADIANS_PER_DEGREE;
    const { brightLimbAngleDegrees } = computeMoonOrientation(night, time);
    return (
      <MoonSymbol
        key={marker.object.id}
        disc={marker}
        illuminationFraction={computeMoonPhase(time).illuminationFraction}
        brightLimbAngleDegrees={zenithAngleDegrees + brightLimbAngleDegrees}
      />
    );
  }

  function renderSymbol(marker: ChartMarker): ReactElement | null {
    const { object, x, y, radius } = marker;
    if (object.kind === 'star') return null;
    if (object.kind === 'moon') return renderMoon(marker);
    const paint =
      object.kind === 'planet'
        ? createGlowPaint(planetColors[object.id], radius)
        : { fill: 'none', stroke: starColors.blue, strokeOpacity: 0.8 };
    return <Circle key={object.id} cx={x} cy={y} r={radius} {...paint} />;
  }

  return (
    <>
      {sun && (
        <Circle
          cx={sun.x}
          cy={sun.y}
          r={SUN_RADIUS}
          {...createGlowPaint(colors.accentText, SUN_RADIUS)}
        />
      )}
      {markers.map(renderSymbol)}
      {highlightedMarker && (
        <Circle
          cx={highlightedMarker.x}
          cy={highlightedMarker.y}
          r={Math.max(SELECTION_RING_RADIUS, highlightedMarker.radius + 2)}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.3}
        />
      )}
    </>
  );
}
