import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Button } from './Button';

type ReviewAction = { isLoading: boolean; onPress: () => void };

/** An action that is undefined has no button. */
type Props = { approveAction?: ReviewAction; rejectAction?: ReviewAction };

export function ReviewButtons({ approveAction, rejectAction }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {approveAction && (
        <Button
          label="Approve"
          variant="outlined"
          icon="checkmark"
          style={styles.approveButton}
          {...approveAction}
        />
      )}
      {rejectAction && <Button label="Reject" variant="destructive" {...rejectAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.small },
  approveButton: { flex: 1 },
});
