import { computeMoonPhase } from '@atiya/core/astronomy/moonPhase';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NextPassTile } from '@/features/iss/NextPassTile';
import { describeIllumination } from '@/features/sky/skyText';
import { useOpenSky } from '@/features/sky/useOpenSky';
import { spacing } from '@/theme/tokens';

import { HomeTile } from './HomeTile';

type Props = { now: Date };

export function SkyTiles({ now }: Props): ReactElement {
  const openSky = useOpenSky();
  const moonPhase = computeMoonPhase(now);

  return (
    <View style={styles.row}>
      <HomeTile
        eyebrow="Moon"
        title={moonPhase.phaseName}
        detail={describeIllumination(moonPhase)}
        onPress={() => openSky({ site: null, nightDate: null })}
      />
      <NextPassTile />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
});
