import { formatInstant } from '@atiya/core/time/formatting';
import type { DisplayZone } from '@atiya/core/time/timeZone';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MoonImage } from '@/features/sky/MoonImage';
import type { SelectedNight } from '@/features/sky/useSelectedNight';
import { spacing } from '@/theme/tokens';

import { DialFace } from './DialFace';
import { getDialAngleDegrees, getDialPoint } from './dialGeometry';
import { DialLegend } from './DialLegend';

const MAX_DIAL_SIZE = 224;
const LABEL_WIDTH = 56;
const MOON_SIZE_FRACTION = 0.53;
const LABEL_RADIUS_FRACTION = 0.42;

type SunLabel = { name: string; clockTime: string; x: number; y: number };

type Props = { tonight: SelectedNight };

function createSunLabel(
  name: string,
  time: Date | null,
  zone: DisplayZone,
  dialSize: number,
): SunLabel | null {
  if (time === null) return null;
  const point = getDialPoint(getDialAngleDegrees(time, zone), dialSize * LABEL_RADIUS_FRACTION);
  return { name, clockTime: formatInstant(time, 'time', zone), ...point };
}

function renderSunLabel(label: SunLabel | null): ReactElement {
  return (
    <View style={[styles.label, { top: label?.y }]}>
      <AppText variant="caption" maxFontSizeMultiplier={1.15}>
        {label?.name}
      </AppText>
      <AppText variant="label" maxFontSizeMultiplier={1.15}>
        {label?.clockTime}
      </AppText>
    </View>
  );
}

/** 24 hours with midnight at the top: daylight, twilight, the Moon's hours and the current time. */
export const NightDial = memo(function NightDial({
  tonight: { site, night, now },
}: Props): ReactElement {
  const { width } = useWindowDimensions();
  const size = Math.min(MAX_DIAL_SIZE, width - 2 * (spacing.screen + LABEL_WIDTH));
  const sunset = createSunLabel('Sunset', night.sunsetAt, site.zone, size);
  const sunrise = createSunLabel('Sunrise', night.sunriseAt, site.zone, size);
  // A phone whose zone is far from its longitude has sunset on the right of the dial.
  const isSunsetOnRight = (sunset?.x ?? 0) > (sunrise?.x ?? 0);
  const description = `Sunset: ${sunset?.clockTime ?? 'none'}. Sunrise: ${sunrise?.clockTime ?? 'none'}.`;

  return (
    <View accessible role="img" aria-label={`24-hour dial. ${description}`} style={styles.dial}>
      <AppText variant="caption">Midnight</AppText>
      <View style={[styles.row, isSunsetOnRight && styles.reversedRow]}>
        {renderSunLabel(sunset)}
        <View>
          <DialFace night={night} now={now} zone={site.zone} size={size} />
          <View style={[StyleSheet.absoluteFill, styles.moon]}>
            <MoonImage night={night} time={now} size={Math.round(size * MOON_SIZE_FRACTION)} />
          </View>
        </View>
        {renderSunLabel(sunrise)}
      </View>
      <DialLegend />
    </View>
  );
});

const styles = StyleSheet.create({
  dial: { alignItems: 'center', gap: spacing.tiny, marginBottom: spacing.tiny },
  row: { flexDirection: 'row', alignItems: 'center' },
  reversedRow: { flexDirection: 'row-reverse' },
  label: { width: LABEL_WIDTH, alignItems: 'center' },
  moon: { alignItems: 'center', justifyContent: 'center' },
});
