import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { registerOpenDialog } from '@/state/dialogStore';
import { colors, radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';

type Props = {
  title: string;
  onDismiss: () => void;
  isBackdropDismissable?: boolean;
  children: ReactNode;
};

/**
 * Open while mounted. It renders outside the navigator, so `children` cannot use navigation hooks.
 * React Native's own Modal opens a window that red mode would not cover.
 */
export function AppDialog({
  title,
  onDismiss,
  isBackdropDismissable = true,
  children,
}: Props): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
    return registerOpenDialog();
  }, []);

  return (
    <Portal>
      <Modal
        visible
        dismissable={isBackdropDismissable}
        dismissableBackButton
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close dialog"
        contentContainerStyle={styles.dialog}
      >
        <ScrollView
          role="dialog"
          aria-label={title}
          bounces={false}
          contentContainerStyle={styles.content}
        >
          <AppText variant="sectionTitle" role="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '88%',
    margin: spacing.screen,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.medium, padding: 20 },
});
