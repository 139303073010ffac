import type { Night } from '@atiya/core/astronomy/night';
import { getSpanFraction } from '@atiya/core/astronomy/timeSpan';
import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/theme/tokens';

type Props = { night: Night; borderRadius: number };

function listGradientStops(night: Night): { offset: number; color: string }[] {
  const spanColors = [
    { span: night.timeline, color: night.sunDown ? colors.sunset : colors.daylight },
    { span: night.civilDarkness, color: colors.civilTwilight },
    { span: night.darkness, color: colors.nauticalTwilight },
    { span: night.fullDarkness, color: colors.night },
  ];
  return spanColors
    .flatMap(({ span, color }) =>
      (span ? [span.startsAt, span.endsAt] : []).map((time) => ({
        offset: getSpanFraction(night.timeline, time),
        color,
      })),
    )
    .sort((first, second) => first.offset - second.offset);
}

/** Fills its parent with the colour of the sky across the night's timeline. */
export const TwilightGradient = memo(function TwilightGradient({
  night,
  borderRadius,
}: Props): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame, { borderRadius }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId}>
            {listGradientStops(night).map(({ offset, color }, index) => (
              <Stop key={index} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border },
});
