import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { spacing } from '@/theme/tokens';

type Props = { eyebrow: string; title: string; detail: string; onPress: () => void };

export function HomeTile({ eyebrow, title, detail, onPress }: Props): ReactElement {
  return (
    <Card
      accessibilityLabel={`${eyebrow}: ${title}. ${detail}`}
      onPress={onPress}
      style={styles.tile}
    >
      <AppText variant="eyebrow" style={styles.eyebrow}>
        {eyebrow}
      </AppText>
      <AppText variant="cardTitle">{title}</AppText>
      <AppText variant="secondary">{detail}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, paddingRight: spacing.small },
  eyebrow: { marginBottom: spacing.tiny },
});
