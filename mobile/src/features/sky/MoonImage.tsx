import { computeMoonOrientation } from '@atiya/core/astronomy/moonOrientation';
import { computeMoonPhase } from '@atiya/core/astronomy/moonPhase';
import type { Night } from '@atiya/core/astronomy/night';
import { buildPhasePath, PHASE_PATH_RADIUS } from '@atiya/core/chart/moonPath';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { moonColors } from '@/theme/skyColors';

import { SkyObjectImage } from './SkyObjectImage';

const VIEW_BOX = [-1, -1, 2, 2].map((factor) => factor * PHASE_PATH_RADIUS).join(' ');

// Translucent shadows of slightly different areas soften the terminator without an SVG filter.
const SHADOW_AREA_OFFSETS = [-0.04, -0.03, -0.02, -0.01, 0, 0.01, 0.02, 0.03];
const SHADOW_LAYER_OPACITY = 0.24;

type Props = { night: Night; time: Date; size: number };

function createRotation(angleDegrees: number): ViewStyle {
  return { transform: [{ rotate: `${Math.round(angleDegrees)}deg` }] };
}

type ShadowProps = { illuminationPercent: number; size: number };

const MoonShadow = memo(function MoonShadow({
  illuminationPercent,
  size,
}: ShadowProps): ReactElement {
  const shadowFraction = 1 - illuminationPercent / 100;
  // 1 at the quarters and 0 at new and full Moon, which keeps every layer's area in [0, 1].
  const offsetScale = 4 * shadowFraction * (1 - shadowFraction);

  return (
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
  );
});

/** The Moon in its phase, tilted as the night's observer sees it with the zenith up. Decorative. */
export function MoonImage({ night, time, size }: Props): ReactElement {
  const { brightLimbAngleDegrees, parallacticAngleDegrees } = computeMoonOrientation(night, time);
  const illuminationPercent = Math.round(100 * computeMoonPhase(time).illuminationFraction);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={createRotation(parallacticAngleDegrees)}>
        <SkyObjectImage objectId="moon" size={size} />
      </View>
      <View
        testID="moon-shadow"
        style={[StyleSheet.absoluteFill, createRotation(brightLimbAngleDegrees - 180)]}
      >
        <MoonShadow illuminationPercent={illuminationPercent} size={size} />
      </View>
    </View>
  );
}
