import { getDurationMs, getSpanFraction, type TimeSpan } from '@atiya/core/astronomy/timeSpan';
import { formatInstant } from '@atiya/core/time/formatting';
import { type DisplayZone, toWallClock } from '@atiya/core/time/timeZone';
import { millisecondsInHour } from 'date-fns/constants';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';

// Every zone's UTC offset is a multiple of 15 minutes.
const SEARCH_STEP_MS = millisecondsInHour / 4;
const LONG_SPAN_MS = 16 * millisecondsInHour;
const EDGE_MARGIN_FRACTION = 0.04;
const LABEL_WIDTH = 56;

type Props = { span: TimeSpan; zone: DisplayZone };

function listTickTimes(span: TimeSpan, zone: DisplayZone): Date[] {
  const intervalHours = getDurationMs(span) > LONG_SPAN_MS ? 6 : 3;
  const marginMs = getDurationMs(span) * EDGE_MARGIN_FRACTION;
  const startMs = Math.ceil((span.startsAt.getTime() + marginMs) / SEARCH_STEP_MS) * SEARCH_STEP_MS;
  const times: Date[] = [];
  for (let timeMs = startMs; timeMs <= span.endsAt.getTime() - marginMs; timeMs += SEARCH_STEP_MS) {
    const time = new Date(timeMs);
    const wallClock = toWallClock(time, zone);
    if (wallClock.getMinutes() === 0 && wallClock.getHours() % intervalHours === 0)
      times.push(time);
  }
  return times;
}

/** Clock times for a plot of `span` that has the same width. */
export const HourAxis = memo(function HourAxis({ span, zone }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.axis}>
      {listTickTimes(span, zone).map((time) => (
        <AppText
          key={time.getTime()}
          variant="caption"
          maxFontSizeMultiplier={1.2}
          style={[styles.label, { left: `${100 * getSpanFraction(span, time)}%` }]}
        >
          {formatInstant(time, 'time', zone)}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { height: 18 },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
