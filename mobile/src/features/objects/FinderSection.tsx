import { describePosition } from '@atiya/core/astronomy/compass';
import type { TimedPosition } from '@atiya/core/astronomy/track';
import type { SkyObject } from '@atiya/core/catalog/skyObject';
import { createFinderViewport } from '@atiya/core/chart/viewport';
import { formatInstant } from '@atiya/core/time/formatting';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { SkyChart } from '@/features/chart/SkyChart';
import type { SkyMoment } from '@/features/sky/skyMoment';
import { createTimeParams } from '@/features/sky/timeParams';
import { spacing } from '@/theme/tokens';

const CHART_HEIGHT = 192;

type Props = { object: SkyObject; position: TimedPosition; moment: SkyMoment };

export function FinderSection({ object, position, moment }: Props): ReactElement {
  const navigation = useNavigation();
  const [width, setWidth] = useState(0);
  const { time } = position;
  const isNow = time.getTime() === moment.now.getTime();
  const titlePrefix = time < moment.now ? 'Where it was' : 'Where to look';

  function openChart(): void {
    const timeParams = createTimeParams({ ...moment, time, isLive: isNow });
    navigation.navigate('SkyChart', { objectId: object.id, ...timeParams });
  }

  return (
    <>
      <SectionHeader
        title={
          isNow
            ? 'Where to look now'
            : `${titlePrefix} at ${formatInstant(time, 'time', moment.zone)}`
        }
        action={{ label: 'Open chart', onPress: openChart }}
      />
      <Card onPress={openChart} style={styles.card}>
        <View
          style={styles.chart}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
            <SkyChart
              night={moment.night}
              time={time}
              viewport={createFinderViewport(width, CHART_HEIGHT, position)}
              highlightedObjectId={object.id}
            />
          )}
        </View>
        <AppText variant="smallLabel" color="bodyText" style={styles.caption}>
          {describePosition(position)}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  chart: { height: CHART_HEIGHT },
  caption: { padding: spacing.small, textAlign: 'center' },
});
