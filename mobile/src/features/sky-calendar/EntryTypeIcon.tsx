import type { SkyCalendarEntryType } from '@atiya/core/astronomy/calendar/entry';
import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { colors } from '@/theme/tokens';

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** On a 24 × 24 grid, for the types that Ionicons has no symbol for. */
const GLYPH_PATHS = {
  conjunction: { outline: createCirclePath(8.5, 14.5, 6.5), solid: createCirclePath(19, 6, 3) },
  occultation: { outline: 'M16.5 5.2a3.6 3.6 0 1 1 2.7 6.2', solid: createCirclePath(9.5, 13, 8) },
  meteor_shower: {
    outline: 'M9.5 14.5 21 3M7 10.5 13 4.5M13.5 17 19.5 11',
    solid: createCirclePath(5.5, 18.5, 3.2),
  },
  eclipse: {
    outline: createCirclePath(12, 12, 9.5),
    solid: 'M12 2.5A9.5 9.5 0 1 0 21.5 12 6.9 6.9 0 1 1 12 2.5Z',
  },
};

type Props = { type: SkyCalendarEntryType; size: number };

/** Decorative: the type's name is always shown beside it. */
export function EntryTypeIcon({ type, size }: Props): ReactElement {
  if (type === 'moon_quarter') return <Icon name="moon-outline" size={size} color="accent" />;
  if (type === 'opposition') return <Icon name="planet-outline" size={size} color="accent" />;
  const { outline, solid } = GLYPH_PATHS[type];

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={outline}
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path d={solid} fill={colors.accent} />
    </Svg>
  );
}
