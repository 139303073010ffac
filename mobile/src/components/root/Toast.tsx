import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { useBottomBarStore } from '@/state/bottomBarStore';
import { useToastStore } from '@/state/toastStore';
import { radii } from '@/theme/tokens';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

export function Toast(): ReactElement {
  const { id, message, action, isVisible } = useToastStore();
  const bottomBar = useBottomBarStore();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottom = bottomBar.height + Math.max(bottomBar.bottomOffset, keyboardHeight);

  useEffect(() => {
    // Snackbar is a live region, which only Android announces.
    if (isVisible && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [id, isVisible, message]);

  return (
    <Snackbar
      key={id}
      visible={isVisible}
      action={action}
      duration={action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS}
      onDismiss={() =>
        useToastStore.setState((state) => (state.id === id ? { isVisible: false } : state))
      }
      maxFontSizeMultiplier={2}
      wrapperStyle={{ bottom, paddingBottom: 0 }}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: radii.button },
});
