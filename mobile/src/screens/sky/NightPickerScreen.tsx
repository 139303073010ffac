import { findTonightDate } from '@atiya/core/astronomy/darkness';
import type { CalendarDate } from '@atiya/core/time/timeZone';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { NightCalendar } from '@/features/sky/NightCalendar';
import { useSelectedNight } from '@/features/sky/useSelectedNight';
import { useSkySelectionStore } from '@/state/skySelectionStore';

export function NightPickerScreen(): ReactElement {
  const navigation = useNavigation();
  const { site, night, isTonight, now } = useSelectedNight();
  const tonightDate = findTonightDate(site.coordinates, now);

  function selectNight(date: CalendarDate): void {
    useSkySelectionStore.setState({
      nightDate: date === tonightDate ? null : date,
      sliderTime: null,
    });
    navigation.goBack();
  }

  return (
    <ScreenLayout
      eyebrow={site.name}
      title="Choose a night"
      subtitle="The Moon, and moonless dark hours."
      footer={
        !isTonight && <Button label="Back to tonight" onPress={() => selectNight(tonightDate)} />
      }
    >
      <NightCalendar
        observer={site.coordinates}
        selectedDate={night.date}
        tonightDate={tonightDate}
        onSelect={selectNight}
      />
    </ScreenLayout>
  );
}
