import { formatInstant } from '@atiya/core/time/formatting';
import type { DisplayZone } from '@atiya/core/time/timeZone';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, spacing } from '@/theme/tokens';

/** `cloudPct` is undefined for an hour with no forecast. */
type CloudBar = { startsAt: Date; cloudPct: number | undefined };

type Props = { bars: CloudBar[]; zone: DisplayZone; selectedIndex: number };

const BARS_PER_LABEL = 3;
const BAR_RADIUS = 5;

function describeBars(bars: CloudBar[], zone: DisplayZone): string {
  const descriptions = bars.flatMap(({ startsAt, cloudPct }) =>
    cloudPct === undefined ? [] : `${cloudPct}% at ${formatInstant(startsAt, 'time', zone)}`,
  );
  return `Cloud by the hour: ${descriptions.join(', ')}`;
}

export const CloudBars = memo(function CloudBars({
  bars,
  zone,
  selectedIndex,
}: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={describeBars(bars, zone)} style={styles.chart}>
      {bars.map(({ startsAt, cloudPct }, index) => (
        <View key={startsAt.getTime()} style={styles.column}>
          <View style={[styles.track, cloudPct === undefined && styles.emptyTrack]}>
            {cloudPct !== undefined && (
              <View
                style={[
                  styles.bar,
                  { height: `${cloudPct}%` },
                  index === selectedIndex && styles.selectedBar,
                ]}
              />
            )}
          </View>
          {index % BARS_PER_LABEL === 0 && (
            <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.label}>
              {formatInstant(startsAt, 'time', zone)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 5, paddingHorizontal: spacing.small },
  column: { flex: 1, alignItems: 'center', gap: 6 },
  track: {
    alignSelf: 'stretch',
    height: 52,
    justifyContent: 'flex-end',
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.neutralFill,
  },
  emptyTrack: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: colors.transparent,
  },
  bar: { minHeight: 4, borderRadius: BAR_RADIUS, backgroundColor: colors.cloud },
  selectedBar: { backgroundColor: colors.highlight },
  label: { width: 52, textAlign: 'center' },
});
