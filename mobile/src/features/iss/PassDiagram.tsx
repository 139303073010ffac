import type { IssPass } from '@atiya/core/astronomy/iss/passes';
import { type ChartPoint, getAltitudeRadius, projectPosition } from '@atiya/core/chart/viewport';
import { RADIANS_PER_DEGREE } from '@atiya/core/geography/coordinates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg, Text } from 'react-native-svg';

import { colors } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

type Props = { pass: IssPass };

const VIEW_SIZE = 208;
const HORIZON = { x: 0, y: 0, radius: 84 };
const RING_ALTITUDES_DEGREES = [30, 60];
const LABEL_ALTITUDE_DEGREES = -7.5;
const CARDINAL_LABELS = ['N', 'E', 'S', 'W'];
const NEARLY_STRAIGHT_RADIUS = 10_000;

/** Stereographic, as on the sky chart: the zenith at the origin, north up and east on the left. */
function projectDirection(azimuthDegrees: number, altitudeDegrees: number): ChartPoint {
  return projectPosition({ altitudeDegrees, azimuthDegrees }, HORIZON, 180);
}

/** The circular arc through three points, and its direction at `end`. `peak` may equal an end. */
function fitArc(
  start: ChartPoint,
  peak: ChartPoint,
  end: ChartPoint,
): { path: string; endAngleDegrees: number } {
  const [firstX, firstY] = [peak.x - start.x, peak.y - start.y];
  const [secondX, secondY] = [end.x - peak.x, end.y - peak.y];
  const [chordX, chordY] = [end.x - start.x, end.y - start.y];
  const crossProduct = firstX * secondY - firstY * secondX;
  // The turn at any point of an arc equals the angle between its chord and its end tangent.
  const turnRadians =
    crossProduct === 0 ? 0 : Math.atan2(crossProduct, firstX * secondX + firstY * secondY);
  const radius = Math.min(
    Math.hypot(chordX, chordY) / Math.abs(2 * Math.sin(turnRadians)),
    NEARLY_STRAIGHT_RADIUS,
  );
  return {
    path: `M${start.x} ${start.y}A${radius} ${radius} 0 0 ${turnRadians > 0 ? 1 : 0} ${end.x} ${end.y}`,
    endAngleDegrees: (Math.atan2(chordY, chordX) + turnRadians) / RADIANS_PER_DEGREE,
  };
}

export function PassDiagram({ pass }: Props): ReactElement {
  const start = projectDirection(pass.startAzimuthDegrees, pass.startAltitudeDegrees);
  const peak = projectDirection(pass.peakAzimuthDegrees, pass.peakAltitudeDegrees);
  const end = projectDirection(pass.endAzimuthDegrees, pass.endAltitudeDegrees);
  const { path, endAngleDegrees } = fitArc(start, peak, end);

  return (
    <View aria-hidden style={styles.diagram}>
      <Svg
        width={VIEW_SIZE}
        height={VIEW_SIZE}
        viewBox={`${-VIEW_SIZE / 2} ${-VIEW_SIZE / 2} ${VIEW_SIZE} ${VIEW_SIZE}`}
      >
        <Circle r={HORIZON.radius} fill={colors.background} stroke={colors.accentBorder} />
        {RING_ALTITUDES_DEGREES.map((altitudeDegrees) => (
          <Circle
            key={altitudeDegrees}
            r={getAltitudeRadius(altitudeDegrees, HORIZON)}
            fill="none"
            stroke={colors.border}
          />
        ))}
        {CARDINAL_LABELS.map((label, index) => (
          <Text
            key={label}
            {...projectDirection(index * 90, LABEL_ALTITUDE_DEGREES)}
            dy={4}
            textAnchor="middle"
            fontFamily={fontFamilies.wordmark}
            fontSize={12}
            fill={colors.accent}
          >
            {label}
          </Text>
        ))}
        <Path d={path} fill="none" stroke={colors.accent} strokeWidth={2} />
        <Path
          d="M-6 -5L4 0L-6 5Z"
          transform={`translate(${end.x} ${end.y}) rotate(${endAngleDegrees})`}
          fill={colors.accent}
        />
        <Circle cx={start.x} cy={start.y} r={4} fill={colors.highlight} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { alignSelf: 'center' },
});
