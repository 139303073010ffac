import type { Photo } from '@atiya/core/schemas/photo';
import { formatCalendarDate } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { spacing } from '@/theme/tokens';

type Props = { photo: Photo };

export function PhotoFacts({ photo }: Props): ReactElement | null {
  const captureDate = photo.capturedAt && formatCalendarDate(photo.capturedAt, 'fullDate');
  const facts = [
    { label: 'Target', icon: 'planet-outline', text: photo.target },
    { label: 'Equipment', icon: 'telescope-outline', text: photo.equipment },
    { label: 'Captured', icon: 'calendar-outline', text: captureDate },
  ] as const;
  const knownFacts = facts.filter(({ text }) => text !== null);
  if (knownFacts.length === 0) return null;

  return (
    <View style={styles.list}>
      {knownFacts.map(({ label, icon, text }) => (
        <View key={label} accessible aria-label={`${label}: ${text}`} style={styles.fact}>
          <Icon name={icon} size={16} color="accent" />
          <AppText variant="secondary" color="bodyText" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.tiny },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  text: { flex: 1 },
});
