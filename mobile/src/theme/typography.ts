import { Cinzel_600SemiBold } from '@expo-google-fonts/cinzel/600SemiBold';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_400Regular_Italic } from '@expo-google-fonts/figtree/400Regular_Italic';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { NotoSansMeeteiMayek_400Regular } from '@expo-google-fonts/noto-sans-meetei-mayek/400Regular';
import { PlayfairDisplay_500Medium } from '@expo-google-fonts/playfair-display/500Medium';
import type { TextStyle } from 'react-native';

import { colors } from './tokens';

export const fontAssets = {
  Cinzel_600SemiBold,
  Figtree_400Regular,
  Figtree_400Regular_Italic,
  Figtree_600SemiBold,
  NotoSansMeeteiMayek_400Regular,
  PlayfairDisplay_500Medium,
};

export const fontFamilies = {
  wordmark: 'Cinzel_600SemiBold',
  title: 'PlayfairDisplay_500Medium',
  regular: 'Figtree_400Regular',
  italic: 'Figtree_400Regular_Italic',
  semibold: 'Figtree_600SemiBold',
  meeteiMayek: 'NotoSansMeeteiMayek_400Regular',
} as const satisfies Record<string, keyof typeof fontAssets>;

const title: TextStyle = {
  fontFamily: fontFamilies.title,
  fontVariant: ['lining-nums'],
  color: colors.text,
};
const regular: TextStyle = { fontFamily: fontFamilies.regular, color: colors.secondaryText };
const semibold: TextStyle = { fontFamily: fontFamilies.semibold, color: colors.text };

export const textStyles = {
  wordmark: {
    fontFamily: fontFamilies.wordmark,
    fontSize: 17,
    letterSpacing: 4,
    color: colors.accent,
  },
  screenTitle: { ...title, fontSize: 31, lineHeight: 38 },
  sectionTitle: { ...title, fontSize: 20, lineHeight: 26 },
  cardTitle: { ...title, fontSize: 17, lineHeight: 24 },
  body: { ...regular, fontSize: 15, lineHeight: 22, color: colors.bodyText },
  secondary: { ...regular, fontSize: 13, lineHeight: 19 },
  caption: { ...regular, fontSize: 12, lineHeight: 17 },
  value: { ...semibold, fontSize: 17, lineHeight: 23 },
  label: { ...semibold, fontSize: 15, lineHeight: 21 },
  smallLabel: { ...semibold, fontSize: 13, lineHeight: 18 },
  eyebrow: {
    ...semibold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
    color: colors.accent,
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
