import type { CalendarDate } from '@atiya/core/time/timeZone';
import { useNavigation } from '@react-navigation/native';

import { type NamedSite, useSkySelectionStore } from '@/state/skySelectionStore';

/** An omitted field keeps its selection. Null selects the current site, or tonight. */
type SkyDestination = { site?: NamedSite | null; nightDate?: CalendarDate | null };

export function useOpenSky(): (destination: SkyDestination) => void {
  const navigation = useNavigation();

  return (destination) => {
    const selection = useSkySelectionStore.getState();
    const { site = selection.site, nightDate = selection.nightDate } = destination;
    useSkySelectionStore.setState({ site, nightDate, sliderTime: null });
    navigation.navigate('Tabs', { screen: 'Sky' }, { pop: true });
  };
}
