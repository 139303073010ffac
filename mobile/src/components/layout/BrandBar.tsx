import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Logo } from '../Logo';
import { RedModeButton } from './RedModeButton';

export function BrandBar(): ReactElement {
  return (
    <View style={styles.bar}>
      <Logo size={29} />
      <AppText variant="wordmark" aria-label="Atiya" style={styles.wordmark}>
        ATIYA
      </AppText>
      <RedModeButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  wordmark: { flex: 1 },
});
