import { isMoonUp } from '@atiya/core/astronomy/night';
import { getLightLevel, type LightLevel } from '@atiya/core/astronomy/twilight';
import { formatInstant, getSocietyZoneSuffix } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/TextButton';
import { LIVE_TIME_SELECTION, type TimeSelection } from '@/state/skySelectionStore';
import { spacing } from '@/theme/tokens';

import { HourAxis } from './HourAxis';
import type { SkyMoment } from './skyMoment';
import { TimeSlider } from './TimeSlider';

const LIGHT_LEVEL_LABELS: Record<LightLevel, string> = {
  day: 'Daylight',
  civil_twilight: 'Bright twilight',
  nautical_twilight: 'Twilight',
  astronomical_twilight: 'Dark',
  full_darkness: 'Fully dark',
};

type Props = { moment: SkyMoment; onChange: (changes: Partial<TimeSelection>) => void };

export function TimeControl({
  moment: { night, time, zone, isLive },
  onChange,
}: Props): ReactElement {
  const clockTime =
    formatInstant(time, 'time', zone) + (zone === 'society' ? getSocietyZoneSuffix(time) : '');
  const moonText = isMoonUp(night, time) ? 'Moon\u00A0up' : 'No\u00A0Moon';
  const lightText = `${LIGHT_LEVEL_LABELS[getLightLevel(night, time)]} · ${moonText}`;

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="sectionTitle" style={styles.time}>
          {clockTime}
        </AppText>
        <AppText variant="secondary" style={styles.light}>
          {lightText}
        </AppText>
        <TextButton
          label="Now"
          color={isLive ? 'secondaryText' : 'accent'}
          onPress={() => onChange(LIVE_TIME_SELECTION)}
        />
      </View>
      <TimeSlider
        night={night}
        time={time}
        valueText={`${clockTime}, ${lightText}`}
        onChange={(sliderTime) => onChange({ sliderTime })}
      />
      <View style={styles.axis}>
        <HourAxis span={night.timeline} zone={zone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginBottom: -spacing.small,
  },
  time: { minWidth: 54 },
  light: { flex: 1 },
  axis: { marginTop: -spacing.tiny, pointerEvents: 'none' },
});
