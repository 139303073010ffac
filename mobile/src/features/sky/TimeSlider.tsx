import type { Night } from '@atiya/core/astronomy/night';
import { getSpanFraction, isWithinSpan } from '@atiya/core/astronomy/timeSpan';
import Slider from '@react-native-community/slider';
import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/theme/tokens';

import { TwilightGradient } from './TwilightGradient';

const STEP_MS = 5 * 60_000;
const ACCESSIBILITY_STEP_COUNT = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const TRACK_HEIGHT = 18;
const THUMB_SIZE = 22;

/** The distance from each end of the native slider at which the thumb's centre stops. */
const THUMB_INSET = Platform.OS === 'android' ? 16 : THUMB_SIZE / 2;

type Props = { night: Night; time: Date; valueText: string; onChange: (time: Date) => void };

/** Sunset to sunrise over the colours of twilight, with moonless darkness in gold. */
export function TimeSlider({ night, time, valueText, onChange }: Props): ReactElement {
  const { timeline, moonlessSpans } = night;
  const firstStepMs = Math.ceil(timeline.startsAt.getTime() / STEP_MS) * STEP_MS;
  const lastIndex = Math.floor((timeline.endsAt.getTime() - firstStepMs) / STEP_MS);
  const clampIndex = (index: number): number => Math.min(Math.max(Math.round(index), 0), lastIndex);
  const selectedIndex = clampIndex((time.getTime() - firstStepMs) / STEP_MS);

  const frameRequestId = useRef(0);
  useEffect(() => () => cancelAnimationFrame(frameRequestId.current), []);

  // A drag can emit values faster than a phone draws them, so only each frame's last one is used.
  function selectIndex(index: number): void {
    cancelAnimationFrame(frameRequestId.current);
    frameRequestId.current = requestAnimationFrame(() =>
      onChange(new Date(firstStepMs + clampIndex(index) * STEP_MS)),
    );
  }

  return (
    // The native slider would be announced as a percentage, so this view announces the time.
    <View
      accessible
      role="slider"
      aria-label="Time of night"
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        selectIndex(
          selectedIndex + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_COUNT,
        )
      }
      style={styles.container}
    >
      <View style={styles.track}>
        <TwilightGradient night={night} borderRadius={TRACK_HEIGHT / 2} />
        {moonlessSpans.map(({ startsAt, endsAt }) => (
          <View
            key={startsAt.getTime()}
            style={[
              styles.moonlessSpan,
              {
                left: `${100 * getSpanFraction(timeline, startsAt)}%`,
                right: `${100 * (1 - getSpanFraction(timeline, endsAt))}%`,
              },
            ]}
          />
        ))}
      </View>
      <View aria-hidden>
        <Slider
          testID="time-slider"
          value={selectedIndex}
          maximumValue={lastIndex}
          step={1}
          tapToSeek
          onValueChange={selectIndex}
          thumbSize={THUMB_SIZE}
          thumbTintColor={isWithinSpan(time, timeline) ? colors.highlight : colors.secondaryText}
          minimumTrackTintColor={colors.transparent}
          maximumTrackTintColor={colors.transparent}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginHorizontal: -THUMB_INSET },
  track: {
    position: 'absolute',
    left: THUMB_INSET,
    right: THUMB_INSET,
    height: TRACK_HEIGHT,
    justifyContent: 'center',
  },
  moonlessSpan: {
    position: 'absolute',
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  slider: { height: sizes.touchTarget },
});
