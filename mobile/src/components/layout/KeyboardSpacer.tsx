import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Lets a list's last rows scroll above the keyboard, which overlaps the window on both platforms. */
export function KeyboardSpacer(): ReactElement {
  const height = useKeyboardState((keyboard) => keyboard.height);
  return <View testID="keyboard-spacer" style={{ height }} />;
}
