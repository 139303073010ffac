import { createContext } from 'react';
import type { TextInput } from 'react-native';

/** A form's text inputs by field name, so that the keyboard's next key can move the focus. */
export type TextInputRegistry = Map<string, TextInput | null>;

export const TextInputRegistryContext = createContext<TextInputRegistry | null>(null);
