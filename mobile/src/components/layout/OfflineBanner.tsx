import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { colors, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function OfflineBanner(): ReactElement | null {
  if (useIsOnline()) return null;

  return (
    <View role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="accentText" />
      <AppText variant="smallLabel" color="accentText" style={styles.text}>
        You are offline. The sky still works.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingVertical: 6,
    backgroundColor: colors.cardRaised,
  },
  text: { flexShrink: 1 },
});
