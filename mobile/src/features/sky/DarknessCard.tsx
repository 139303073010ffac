import type { Night } from '@atiya/core/astronomy/night';
import type { TimeSpan } from '@atiya/core/astronomy/timeSpan';
import { formatCalendarDate, formatInstant } from '@atiya/core/time/formatting';
import type { DisplayZone } from '@atiya/core/time/timeZone';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { StatRow } from '@/components/StatRow';

import { formatTimeSpan, summarizeNight } from './skyText';

type Props = { night: Night; zone: DisplayZone; isTonight: boolean };

function describeSunEvents({ sunDown, sunsetAt, sunriseAt }: Night, zone: DisplayZone): string {
  if (!sunDown) return 'It stays light here all night.';
  if (!sunsetAt && !sunriseAt) return 'The Sun does not rise here on this day.';
  return [
    sunsetAt && `Sunset ${formatInstant(sunsetAt, 'time', zone)}`,
    sunriseAt && `Sunrise\u00A0${formatInstant(sunriseAt, 'time', zone)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export const DarknessCard = memo(function DarknessCard({
  night,
  zone,
  isTonight,
}: Props): ReactElement {
  const formatSpans = (spans: TimeSpan[]): string =>
    spans.map((span) => formatTimeSpan(span, zone)).join(', ') || 'None';

  return (
    <Card>
      <View>
        <AppText variant="eyebrow">
          {isTonight ? 'Tonight' : `Night of ${formatCalendarDate(night.date, 'dayMonth')}`}
        </AppText>
        <AppText variant="cardTitle">{summarizeNight(night, zone)}</AppText>
        <AppText variant="secondary">{describeSunEvents(night, zone)}</AppText>
      </View>
      {night.darkness && (
        <>
          <Divider />
          <StatRow
            stats={[
              {
                label: 'Full darkness',
                value: formatSpans(night.fullDarkness ? [night.fullDarkness] : []),
              },
              { label: 'Dark and moonless', value: formatSpans(night.moonlessSpans) },
            ]}
          />
        </>
      )}
    </Card>
  );
});
