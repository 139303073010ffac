import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ChoiceChips } from './ChoiceChips';
import type { ChoiceProps } from './ChoiceProps';

/** One line of chips that scrolls to the edges of the screen. */
export function FilterChips<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChoiceChips {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { paddingHorizontal: spacing.screen },
});
