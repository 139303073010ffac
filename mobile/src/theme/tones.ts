import type { ColorName } from './tokens';

export const TONE_COLORS = {
  accent: { text: 'accentText', fill: 'accentFill' },
  success: { text: 'success', fill: 'successFill' },
  error: { text: 'error', fill: 'errorFill' },
  neutral: { text: 'bodyText', fill: 'neutralFill' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
