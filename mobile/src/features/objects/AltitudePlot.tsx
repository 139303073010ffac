import { getSpanFraction, isWithinSpan } from '@atiya/core/astronomy/timeSpan';
import type { ObjectState } from '@atiya/core/astronomy/visibility';
import { buildAltitudePaths, getAltitudeY } from '@atiya/core/chart/altitudePlot';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { HourAxis } from '@/features/sky/HourAxis';
import type { SkyMoment } from '@/features/sky/skyMoment';
import { TwilightGradient } from '@/features/sky/TwilightGradient';
import { colors, spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

const PLOT_HEIGHT = 130;
const DOT_RADIUS = 5;
const SVG_HEIGHT = PLOT_HEIGHT + 2 * DOT_RADIUS;
const GRID_ALTITUDES_DEGREES = [30, 60];
// Clears the evening twilight, on which the labels would have too little contrast.
const GRID_LABEL_X = 34;

type Props = { state: ObjectState; moment: SkyMoment };

export function AltitudePlot({ state, moment: { night, time, zone } }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const { linePath, areaPath } = buildAltitudePaths(night, state.object, width, PLOT_HEIGHT);
  const markerX = width * getSpanFraction(night.timeline, time);

  return (
    <View
      accessible
      role="img"
      aria-label={`Height of ${state.object.name} through the night`}
      style={styles.container}
    >
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <TwilightGradient night={night} borderRadius={spacing.small} />
        <Svg width={width} height={SVG_HEIGHT} style={styles.curve}>
          <G transform={`translate(0 ${DOT_RADIUS})`}>
            <Path d={areaPath} fill={colors.accentFill} />
            {GRID_ALTITUDES_DEGREES.map((altitudeDegrees) => (
              <G
                key={altitudeDegrees}
                transform={`translate(0 ${getAltitudeY(altitudeDegrees, PLOT_HEIGHT)})`}
              >
                <Line x2={width} stroke={colors.border} strokeDasharray="3 4" />
                <Text
                  x={GRID_LABEL_X}
                  y={-4}
                  fill={colors.secondaryText}
                  fontFamily={fontFamilies.regular}
                  fontSize={12}
                >
                  {`${altitudeDegrees}°`}
                </Text>
              </G>
            ))}
            <Path
              d={linePath}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {isWithinSpan(time, night.timeline) && (
              <>
                <Line x1={markerX} x2={markerX} y2={PLOT_HEIGHT} stroke={colors.inputBorder} />
                <Circle
                  cx={markerX}
                  cy={getAltitudeY(state.altitudeDegrees, PLOT_HEIGHT)}
                  r={DOT_RADIUS}
                  fill={colors.highlight}
                />
              </>
            )}
          </G>
        </Svg>
      </View>
      <HourAxis span={night.timeline} zone={zone} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  plot: { height: PLOT_HEIGHT },
  curve: { position: 'absolute', top: -DOT_RADIUS },
});
