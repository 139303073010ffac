import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/theme/tokens';
import { createStarPath } from '@/utils/createStarPath';

const WIDTH = 390;
const HEIGHT = 380;
const STAR_PATH = createStarPath({ seed: 2027, starCount: 26, width: WIDTH, height: HEIGHT });

export const NightBackground = memo(function NightBackground(): ReactElement {
  const gradientId = useId();

  return (
    <LinearGradient
      colors={[colors.background, colors.backgroundEnd]}
      style={StyleSheet.absoluteFill}
    >
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMin slice"
        aria-hidden
      >
        <Defs>
          <RadialGradient id={gradientId} cx={280} cy={-20} r={340} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.backgroundGlow} />
            <Stop offset={1} stopColor={colors.backgroundGlow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
        <Path d={STAR_PATH} fill={colors.highlight} opacity={0.3} />
      </Svg>
    </LinearGradient>
  );
});
