import type { Night } from '@atiya/core/astronomy/night';
import { getLightLevel } from '@atiya/core/astronomy/twilight';
import { computeChartGeometry } from '@atiya/core/chart/chartGeometry';
import type { ChartViewport } from '@atiya/core/chart/viewport';
import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { starColors } from '@/theme/skyColors';
import { colors } from '@/theme/tokens';

import { ChartBackground } from './ChartBackground';
import { ChartGrid } from './ChartGrid';
import { ChartLabels } from './ChartLabels';
import { ChartSymbols } from './ChartSymbols';

type Props = {
  night: Night;
  /** In `night`, or in the daytime before it. */
  time: Date;
  viewport: ChartViewport;
  /** Ringed and labelled at any zoom. */
  highlightedObjectId?: string;
};

/** A picture of the viewport's size. Its parent supplies the accessibility label and any gesture. */
export const SkyChart = memo(function SkyChart({
  night,
  time,
  viewport,
  highlightedObjectId,
}: Props): ReactElement {
  const geometry = computeChartGeometry(night, time, viewport, {
    selectedObjectId: highlightedObjectId,
  });

  return (
    <Svg width={viewport.width} height={viewport.height} pointerEvents="none" aria-hidden>
      <ChartBackground geometry={geometry} lightLevel={getLightLevel(night, time)} />
      <ChartGrid viewport={viewport} />
      <G fill="none" strokeLinecap="round">
        <Path
          d={geometry.constellationPath}
          stroke={colors.accent}
          strokeOpacity={0.36}
          strokeWidth={0.7}
        />
        {geometry.starPaths.map(({ id, path, color, opacity, strokeWidth }) => (
          <Path
            key={id}
            d={path}
            stroke={starColors[color]}
            strokeOpacity={opacity}
            strokeWidth={strokeWidth}
          />
        ))}
      </G>
      <ChartSymbols
        night={night}
        time={time}
        geometry={geometry}
        highlightedObjectId={highlightedObjectId}
      />
      <ChartLabels labels={geometry.labels} />
    </Svg>
  );
});
