import { formatInstant } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { spacing } from '@/theme/tokens';

import { formatPosition } from '../sky/skyText';
import { PassDiagram } from './PassDiagram';
import { PassListRow } from './PassListRow';
import type { PassProps } from './PassReminderButton';

export function NextPassCard({ pass, site, now }: PassProps): ReactElement {
  const stages = [
    ['Appears', pass.startsAt, pass.startAltitudeDegrees, pass.startAzimuthDegrees],
    ['Highest', pass.peakAt, pass.peakAltitudeDegrees, pass.peakAzimuthDegrees],
    ['Disappears', pass.endsAt, pass.endAltitudeDegrees, pass.endAzimuthDegrees],
  ] as const;

  return (
    <Card isEmphasized style={styles.card}>
      <PassListRow pass={pass} site={site} now={now} />
      <PassDiagram pass={pass} />
      <Divider />
      <View style={styles.stages}>
        {stages.map(([label, time, altitudeDegrees, azimuthDegrees]) => (
          <View key={label} accessible>
            <AppText variant="caption">{label}</AppText>
            <AppText variant="value">{formatInstant(time, 'time', site.zone)}</AppText>
            <AppText variant="secondary">
              {formatPosition({ altitudeDegrees, azimuthDegrees })}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.tiny },
  stages: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.medium,
  },
});
