import { computeMoonOrientation } from '@atiya/core/astronomy/moonOrientation';
import { computeMoonPhase } from '@atiya/core/astronomy/moonPhase';
import { getPeriodDate } from '@atiya/core/astronomy/nightFrame';
import type { Observer } from '@atiya/core/astronomy/observer';
import { buildPhasePath, PHASE_PATH_RADIUS } from '@atiya/core/chart/moonPath';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { moonColors } from '@/theme/skyColors';

import { getNight } from './nightCache';
import { SkyObjectImage } from './SkyObjectImage';

const VIEW_BOX = [-1, -1, 2, 2].map((factor) => factor * PHASE_PATH_RADIUS).join(' ');

// Translucent shadows of slightly different areas soften the terminator without an SVG filter.
const SHADOW_AREA_OFFSETS = [-0.04, -0.03, -0.02, -0.01, 0, 0.01, 0.02, 0.03];
const SHADOW_LAYER_OPACITY = 0.24;

type Props = { observer: Observer; time: Date; size: number };

function createRotation(angleDegrees: number): ViewStyle {
  return { transform: [{ rotate: `${Math.round(angleDegrees)}deg` }] };
}

/** The Moon in its phase, tilted as `observer` sees it with the zenith upwards. Decorative. */
export function MoonImage({ observer, time, size }: Props): ReactElement {
  const night = getNight(observer, getPeriodDate(observer, time));
  const { brightLimbAngleDegrees, parallacticAngleDegrees } = computeMoonOrientation(night, time);
  const shadowFraction = 1 - computeMoonPhase(time).illuminationFraction;
  // 1 at the quarters and 0 at new and full Moon, which keeps every layer's area in [0, 1].
  const offsetScale = 4 * shadowFraction * (1 - shadowFraction);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={createRotation(parallacticAngleDegrees)}>
        <SkyObjectImage objectId="moon" size={size} />
      </View>
      <View
        testID="moon-shadow"
        style={[StyleSheet.absoluteFill, createRotation(brightLimbAngleDegrees - 180)]}
      >
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          {SHADOW_AREA_OFFSETS.map((offset) => (
            <Path
              key={offset}
              d={buildPhasePath(shadowFraction + offset * offsetScale)}
              fill={moonColors.shadow}
              fillOpacity={SHADOW_LAYER_OPACITY}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}
