import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = { icon: IconName; label: string; onPress: () => void; isActive?: boolean };

export function IconButton({ icon, label, onPress, isActive = false }: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isActive && styles.active]}
    >
      <Icon name={icon} color={isActive ? 'accent' : 'bodyText'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardEnd,
  },
  active: { borderColor: colors.accent },
});
