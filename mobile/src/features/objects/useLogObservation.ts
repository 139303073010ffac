import type { SkyObject } from '@atiya/core/catalog/skyObject';
import { useNavigation } from '@react-navigation/native';

import { useSite } from '@/features/location/useSite';

/** Returns a function that opens a new journal entry for an object, observed now. */
export function useLogObservation(): (object: SkyObject) => void {
  const navigation = useNavigation();
  const site = useSite();

  return (object) =>
    navigation.navigate('JournalEditor', {
      prefill: {
        target: object.name,
        observedAt: new Date().toISOString(),
        // The device's location is never linked to a member, and the default site is a guess.
        locationName: site.source === 'named' ? site.name : undefined,
      },
    });
}
