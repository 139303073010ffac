import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { spacing } from '@/theme/tokens';

type Props = { index: number; photoCount: number; onIndexChange: (index: number) => void };

/** The alternative to a swipe, in the bottom corners of its parent. */
export function PagingButtons({ index, photoCount, onIndexChange }: Props): ReactElement {
  return (
    <>
      {index > 0 && (
        <View style={[styles.button, styles.previous]}>
          <IconButton
            icon="arrow-back"
            label="Previous photo"
            onPress={() => onIndexChange(index - 1)}
          />
        </View>
      )}
      {index < photoCount - 1 && (
        <View style={[styles.button, styles.next]}>
          <IconButton
            icon="arrow-forward"
            label="Next photo"
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', bottom: spacing.medium },
  previous: { left: spacing.medium },
  next: { right: spacing.medium },
});
