import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDialogStore } from '@/state/dialogStore';

type Props = { children: ReactNode };

/** Hides `children` from screen readers while a dialog is open, which Paper's Portal does not. */
export function DialogUnderlay({ children }: Props): ReactElement {
  const isDialogOpen = useDialogStore(({ openCount }) => openCount > 0);

  return (
    <View
      // A flattened view would reparent the native screens each time these props change.
      collapsable={false}
      accessibilityElementsHidden={isDialogOpen}
      importantForAccessibility={isDialogOpen ? 'no-hide-descendants' : 'auto'}
      style={styles.underlay}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
});
