import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { BORTLE_SKY_COLORS } from '@/theme/bortleColors';
import { colors, radii } from '@/theme/tokens';
import { createStarPath } from '@/utils/createStarPath';

const TILE_SIZE = { width: 44, height: 44 };

type Props = { bortle: number };

/** Decorative: a darker class has a darker sky and more stars. */
export function BortleTile({ bortle }: Props): ReactElement {
  const starCount = Math.ceil((10 - bortle) ** 2 / 2);

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: BORTLE_SKY_COLORS[bortle - 1] }]}>
      <Svg {...TILE_SIZE}>
        <Path d={createStarPath({ seed: 2001, starCount, ...TILE_SIZE })} fill={colors.highlight} />
        <Path d="M0 37Q9 28 19 35Q31 25 44 35V44H0Z" fill={colors.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
});
