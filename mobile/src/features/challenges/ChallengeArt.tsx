import type { Challenge } from '@atiya/core/schemas/challenge';
import { getImageUrls } from '@atiya/core/schemas/publishedImage';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RemoteImage } from '@/components/RemoteImage';
import { colors } from '@/theme/tokens';
import { createStarPath } from '@/utils/createStarPath';

type Props = { challenge: Challenge };

const STAR_PATH = createStarPath({ seed: 7919, starCount: 90, width: 360, height: 180 });
const RETICLE_PATH = 'M292 28a26 26 0 1 0 .1 0M292 20v16m0 36v16M258 54h16m36 0h16';
const TARGET_STAR_PATH = 'M292 44q1.5 8.5 10 10q-8.5 1.5-10 10q-1.5-8.5-10-10q8.5-1.5 10-10z';

/** Fills its parent with the challenge's image, or with a drawing when it has none. */
export function ChallengeArt({ challenge }: Props): ReactElement {
  if (challenge.imageId !== null) {
    return (
      <RemoteImage
        path={getImageUrls(challenge.imageId).imageUrl}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.nauticalTwilight, colors.night]}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 180" preserveAspectRatio="xMaxYMin slice">
        <Path d={STAR_PATH} fill={colors.highlight} opacity={0.6} />
        <Path d={RETICLE_PATH} fill="none" stroke={colors.accent} opacity={0.7} />
        <Path d={TARGET_STAR_PATH} fill={colors.highlight} />
      </Svg>
    </LinearGradient>
  );
}
