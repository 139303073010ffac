import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';

type Props = { size: number };

export function Logo({ size }: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Circle cx={24} cy={24} r={22.5} fill="none" stroke={colors.accent} strokeWidth={1.8} />
      <Path
        d="M5.5 36.5 16 29l8 7 8-7 10.5 7.5"
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      <Path
        d="M24 7.5q1.4 9.1 10.5 10.5-9.1 1.4-10.5 10.5-1.4-9.1-10.5-10.5 9.1-1.4 10.5-10.5z"
        fill={colors.highlight}
      />
    </Svg>
  );
}
