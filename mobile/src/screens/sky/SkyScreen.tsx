import { formatCalendarDate } from '@atiya/core/time/formatting';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { SectionHeader } from '@/components/SectionHeader';
import { SkyToolTiles } from '@/features/community/SkyToolTiles';
import { IssSection } from '@/features/iss/IssSection';
import { LocationChip } from '@/features/location/LocationChip';
import { DeferredContent } from '@/features/sky/DeferredContent';
import { SkyAtSelectedTime } from '@/features/sky/SkyAtSelectedTime';
import { useSelectedNight } from '@/features/sky/useSelectedNight';
import { refetchServerQueries } from '@/services/queryClient';
import { spacing } from '@/theme/tokens';

export function SkyScreen(): ReactElement {
  const navigation = useNavigation();
  const selectedNight = useSelectedNight();

  return (
    <ScreenLayout
      eyebrow={formatCalendarDate(selectedNight.night.date, 'weekdayDate')}
      title="Sky"
      titleAccessory={
        <View style={styles.selectors}>
          <LocationChip />
          <IconButton
            icon="calendar-outline"
            label="Choose a night"
            isActive={!selectedNight.isTonight}
            onPress={() => navigation.navigate('NightPicker')}
          />
        </View>
      }
      onRefresh={refetchServerQueries}
    >
      <SkyAtSelectedTime selectedNight={selectedNight} />
      <DeferredContent>
        <IssSection />
        <SectionHeader title="Plan ahead" />
        <SkyToolTiles />
      </DeferredContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  selectors: { flexShrink: 1, flexDirection: 'row', gap: spacing.small },
});
