import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';

import { TextField } from './TextField';

// The numeric keyboard on iOS has no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A latitude or longitude in decimal degrees. */
export function CoordinateField(props: ComponentProps<typeof TextField>): ReactElement {
  return <TextField keyboardType={KEYBOARD_TYPE} {...props} />;
}
