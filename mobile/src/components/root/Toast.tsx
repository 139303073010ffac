import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useToastStore } from '@/state/toastStore';
import { radii } from '@/theme/tokens';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

export function Toast(): ReactElement {
  const { id, message, action, isVisible } = useToastStore();

  return (
    <Snackbar
      key={id}
      visible={isVisible}
      action={action}
      duration={action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS}
      onDismiss={() =>
        useToastStore.setState((state) => (state.id === id ? { isVisible: false } : state))
      }
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar and a screen's footer.
  wrapper: { bottom: 80 },
  toast: { borderRadius: radii.button },
});
