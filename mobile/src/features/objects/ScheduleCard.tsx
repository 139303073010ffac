import type { ObjectSchedule } from '@atiya/core/astronomy/objectSchedule';
import type { ObjectState } from '@atiya/core/astronomy/visibility';
import { formatTimeFrom } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { type Stat, StatRow } from '@/components/StatRow';
import type { SkyMoment } from '@/features/sky/skyMoment';
import { createHorizonEventStat, formatMagnitude } from '@/features/sky/skyText';
import { spacing } from '@/theme/tokens';

import { AltitudePlot } from './AltitudePlot';

type Props = {
  eyebrow: string;
  headline: string;
  schedule: ObjectSchedule;
  state: ObjectState;
  moment: SkyMoment;
};

/** Rise, highest point and set, in time order. */
function listScheduleStats({ horizonEvents, transit }: ObjectSchedule, moment: SkyMoment): Stat[] {
  const stats = horizonEvents.map((event) => ({
    ...createHorizonEventStat(event, moment),
    time: event.time,
  }));
  if (transit) {
    const value = formatTimeFrom(transit.time, moment.referenceTime, moment.zone);
    stats.push({ label: 'Highest', value, time: transit.time });
  }
  return stats.sort((first, second) => first.time.getTime() - second.time.getTime());
}

export function ScheduleCard({ eyebrow, headline, schedule, state, moment }: Props): ReactElement {
  const isAboveHorizonAtTransit = schedule.transit !== null;

  return (
    <Card>
      <View style={styles.summary}>
        <AppText variant="eyebrow">{eyebrow}</AppText>
        <AppText variant="cardTitle">{headline}</AppText>
        {schedule.horizonEvents.length === 0 && (
          <AppText variant="secondary">
            {isAboveHorizonAtTransit
              ? 'It does not set from here: it circles the pole above the horizon.'
              : 'It stays below the horizon all day and night.'}
          </AppText>
        )}
      </View>
      {isAboveHorizonAtTransit && <AltitudePlot state={state} moment={moment} />}
      <Divider />
      <StatRow
        stats={[
          ...listScheduleStats(schedule, moment),
          { label: 'Magnitude', value: formatMagnitude(state.magnitude) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.tiny },
});
