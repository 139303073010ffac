import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BORTLE_SKY_COLORS } from '@/theme/bortleColors';
import { colors, spacing } from '@/theme/tokens';

import { formatBortleClass, getBortleClass } from './bortleClasses';

type Props = { bortle: number };

export function BortleScale({ bortle }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="label" color="accentText">
        {formatBortleClass(bortle)}
      </AppText>
      <View aria-hidden style={styles.scale}>
        <AppText variant="caption">Dark</AppText>
        <View style={styles.steps}>
          {BORTLE_SKY_COLORS.map((backgroundColor, index) => (
            <View
              key={backgroundColor}
              style={[styles.step, { backgroundColor }, index + 1 === bortle && styles.currentStep]}
            />
          ))}
        </View>
        <AppText variant="caption">City</AppText>
      </View>
      <AppText variant="secondary" color="bodyText">
        {getBortleClass(bortle).description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  scale: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  steps: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  step: { flex: 1, height: 12, borderRadius: 4, borderWidth: 1, borderColor: colors.border },
  currentStep: { height: 20, borderWidth: 2, borderColor: colors.accent },
});
