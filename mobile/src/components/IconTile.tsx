import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; size?: number };

export function IconTile({ icon, size = 38 }: Props): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.accentFill,
  },
});
