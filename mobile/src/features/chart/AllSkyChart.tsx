import type { Night } from '@atiya/core/astronomy/night';
import { createAllSkyViewport } from '@atiya/core/chart/viewport';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/tokens';

import { SkyChart } from './SkyChart';

/** Keeps the slider on screen with the chart. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.55;

type Props = { night: Night; time: Date };

export function AllSkyChart({ night, time }: Props): ReactElement {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * spacing.medium, height * MAX_WINDOW_HEIGHT_FRACTION);
  const viewport = useMemo(() => createAllSkyViewport(size, size), [size]);

  return (
    <Touchable
      aria-label="Open the sky chart full screen"
      onPress={() => navigation.navigate('SkyChart')}
      style={styles.chart}
    >
      <SkyChart night={night} time={time} viewport={viewport} />
      <View style={styles.expandIcon}>
        <Icon name="expand-outline" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center', marginBottom: -spacing.medium },
  expandIcon: { position: 'absolute', right: spacing.screen, bottom: spacing.screen },
});
