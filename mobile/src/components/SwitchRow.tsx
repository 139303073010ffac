import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme/tokens';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, which is easier to hit in the dark than its thumb. */
export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactElement {
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.daylight },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.highlight },
});
