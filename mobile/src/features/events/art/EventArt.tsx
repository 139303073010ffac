import type { EventType } from '@atiya/core/schemas/event';
import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { eventArtColors } from '@/theme/eventArtColors';
import { colors } from '@/theme/tokens';
import { createStarPath } from '@/utils/createStarPath';

import { StargazingMotif, TalkMotif, WorkshopMotif } from './EventMotifs';

const MOTIFS = { talk: TalkMotif, workshop: WorkshopMotif, stargazing: StargazingMotif };
const STAR_PATH = createStarPath({ seed: 1054, starCount: 110, width: 390, height: 150 });
const GROUND_PATH = 'M0 195Q60 183 140 193T280 196Q350 180 390 188V250H0Z';

type Props = { type: EventType; variant: 'hero' | 'card' };

/** The ground fades out over the last 50 units, which the content below overlaps. */
export const EventArt = memo(function EventArt({ type, variant }: Props): ReactElement {
  const skyId = useId();
  const groundId = useId();
  const Motif = MOTIFS[type];
  const groundColor = variant === 'hero' ? colors.background : colors.cardEnd;

  return (
    <View aria-hidden style={styles[variant]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 250" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.1} stopColor={eventArtColors.zenith} />
            <Stop offset={0.6} stopColor={colors.nauticalTwilight} />
            <Stop offset={0.9} stopColor={eventArtColors.horizon[type]} />
          </LinearGradient>
          <LinearGradient id={groundId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.3} stopColor={groundColor} />
            <Stop offset={1} stopColor={groundColor} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={202} fill={`url(#${skyId})`} />
        <Path d={STAR_PATH} fill={colors.highlight} opacity={0.5} />
        <Motif />
        <Path d={GROUND_PATH} fill={`url(#${groundId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  hero: { height: 250, marginBottom: -54 },
  card: { height: 156, marginBottom: -54 },
});
