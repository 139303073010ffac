import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ColorName, colors } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'secondaryText' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
