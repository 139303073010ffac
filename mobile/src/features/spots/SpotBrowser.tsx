import type { Spot } from '@atiya/core/schemas/spot';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useCurrentSite } from '@/features/location/useSite';
import { useOpenSky } from '@/features/sky/useOpenSky';

import { formatBortleClass } from './bortleClasses';
import { BortleTile } from './BortleTile';
import { SpotDialog } from './SpotDialog';
import { describeSpotDistance, sortSpots } from './spotDistance';
import { SpotMap } from './SpotMap';

type Props = { spots: Spot[] };

export function SpotBrowser({ spots }: Props): ReactElement {
  const site = useCurrentSite();
  const openSky = useOpenSky();
  const [selectedSpotId, setSelectedSpotId] = useState<string>();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const sortedSpots = sortSpots(spots, site);
  const [bestSpot] = sortedSpots;
  const selectedSpot = spots.find(({ id }) => id === selectedSpotId);

  function openSpot(spotId: string): void {
    setSelectedSpotId(spotId);
    setIsDialogOpen(true);
  }

  if (!bestSpot) {
    return (
      <EmptyState
        icon="map-outline"
        title="No spots yet"
        message="The society's stargazing spots will appear here."
        action={{ label: "See tonight's sky", onPress: () => openSky({ nightDate: null }) }}
      />
    );
  }
  return (
    <>
      <AppText>
        {`The nearest of the darkest spots is ${bestSpot.name}, ${describeSpotDistance(bestSpot, site)}.`}
      </AppText>
      <SpotMap spots={spots} selectedSpotId={(selectedSpot ?? bestSpot).id} onSelect={openSpot} />
      <SectionHeader title="Darkest first" />
      <RowGroup>
        {sortedSpots.map((spot) => (
          <ListRow
            key={spot.id}
            title={spot.name}
            subtitle={`${formatBortleClass(spot.bortle)}\n${describeSpotDistance(spot, site)}`}
            leading={<BortleTile bortle={spot.bortle} />}
            onPress={() => openSpot(spot.id)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption">
        The Bortle scale runs from 1, the darkest sky, to 9, a city centre. Distances are straight
        lines, and hill roads are much longer.
      </AppText>
      {isDialogOpen && selectedSpot && (
        <SpotDialog spot={selectedSpot} onDismiss={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
