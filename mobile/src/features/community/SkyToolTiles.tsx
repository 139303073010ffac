import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { spacing } from '@/theme/tokens';

const SKY_TOOLS = [
  { screen: 'SkyCalendar', icon: 'calendar-number-outline', label: 'Sky Calendar' },
  { screen: 'TelescopeHelper', icon: 'telescope-outline', label: 'Telescope Helper' },
  { screen: 'DarkSkyMap', icon: 'map-outline', label: 'Dark-Sky Map' },
] as const;

export function SkyToolTiles(): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      {SKY_TOOLS.map(({ screen, icon, label }) => (
        <Card
          key={screen}
          accessibilityLabel={label}
          onPress={() => navigation.navigate(screen)}
          style={styles.tile}
        >
          <IconTile icon={icon} />
          <AppText variant="smallLabel" style={styles.label}>
            {label.replace(' ', '\n')}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  tile: { flexGrow: 1, paddingHorizontal: 11 },
  label: { minWidth: 64, fontSize: 14 },
});
