import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './tokens';
import { fontFamilies } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentFill,
    onPrimaryContainer: colors.accentText,
    secondary: colors.accent,
    secondaryContainer: colors.accentFill,
    onSecondaryContainer: colors.accentText,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.neutralFill,
    onSurfaceVariant: colors.secondaryText,
    surfaceDisabled: colors.neutralFill,
    onSurfaceDisabled: colors.secondaryText,
    inverseSurface: colors.cardRaised,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accentText,
    outline: colors.accentBorder,
    outlineVariant: colors.border,
    error: colors.error,
    backdrop: colors.scrim,
    elevation: {
      level0: colors.transparent,
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
};

const navigationFont = { fontFamily: fontFamilies.semibold, fontWeight: 'normal' } as const;

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.bar,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
  fonts: {
    regular: navigationFont,
    medium: navigationFont,
    bold: navigationFont,
    heavy: navigationFont,
  },
};
