import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';

const SIZE = 260;
const POLE = { x: 208, y: 70 };
const TRAIL_COUNT = 44;
// Steps of the golden angle spread the trails evenly without a visible pattern.
const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));
// In one exposure, every star turns through the same angle about the pole.
const SWEEP_RADIANS = 0.85;

function formatPoint(radius: number, angleRadians: number): string {
  const x = POLE.x + radius * Math.cos(angleRadians);
  const y = POLE.y + radius * Math.sin(angleRadians);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

const TRAILS = Array.from({ length: TRAIL_COUNT }, (_, index) => {
  const fraction = index / TRAIL_COUNT;
  const radius = Math.round(11 + 90 * fraction + 75 * fraction ** 2);
  const startRadians = index * GOLDEN_ANGLE_RADIANS;
  const start = formatPoint(radius, startRadians);
  const end = formatPoint(radius, startRadians + SWEEP_RADIANS);
  return { path: `M${start}A${radius} ${radius} 0 0 1 ${end}`, opacity: 0.42 - 0.3 * fraction };
});

/** Fills the top right corner of its parent. */
export const StarTrails = memo(function StarTrails(): ReactElement {
  return (
    <Svg width={SIZE} height={SIZE} style={styles.art} aria-hidden>
      {TRAILS.map(({ path, opacity }) => (
        <Path key={path} d={path} fill="none" stroke={colors.accent} strokeOpacity={opacity} />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({
  art: { position: 'absolute', top: 0, right: 0 },
});
