import type { Spot } from '@atiya/core/schemas/spot';
import type { ReactElement } from 'react';

import { AppDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { TextButton } from '@/components/TextButton';
import { useCurrentSite } from '@/features/location/useSite';
import { useOpenSky } from '@/features/sky/useOpenSky';
import { openDirections } from '@/services/externalLinks';

import { BortleScale } from './BortleScale';
import { describeSpotDistance } from './spotDistance';
import { toNamedSite } from './useSpots';

type Props = { spot: Spot; onDismiss: () => void };

export function SpotDialog({ spot, onDismiss }: Props): ReactElement {
  const currentSite = useCurrentSite();
  const openSky = useOpenSky();
  const site = toNamedSite(spot);

  function openSkyAtSpot(): void {
    onDismiss();
    openSky({ site });
  }

  return (
    <AppDialog title={spot.name} onDismiss={onDismiss}>
      <BortleScale bortle={spot.bortle} />
      <Divider />
      <AppText variant="eyebrow">Getting there</AppText>
      <AppText variant="smallLabel">
        In a straight line, {describeSpotDistance(spot, currentSite)}
      </AppText>
      <AppText variant="secondary" color="bodyText">
        {spot.notes || 'No access notes yet. Ask locally before you travel.'}
      </AppText>
      <Button label="See the sky from here" icon="moon-outline" onPress={openSkyAtSpot} />
      <Button
        label="Directions"
        variant="outlined"
        icon="navigate-outline"
        onPress={() => openDirections(site.coordinates)}
      />
      <TextButton label="Close" color="bodyText" onPress={onDismiss} />
    </AppDialog>
  );
}
