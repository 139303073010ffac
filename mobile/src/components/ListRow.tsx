import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );

  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
  text: { flex: 1, gap: 2 },
});
