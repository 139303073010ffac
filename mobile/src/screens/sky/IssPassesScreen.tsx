import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { MissingOrbit } from '@/features/iss/MissingOrbit';
import { NextPassCard } from '@/features/iss/NextPassCard';
import { OrbitAgeNotice } from '@/features/iss/OrbitAgeNotice';
import { formatOrbitExpiry } from '@/features/iss/orbitText';
import { PassListRow } from '@/features/iss/PassListRow';
import { useIssStatus } from '@/features/iss/useIssStatus';
import { useVisiblePasses } from '@/features/iss/useVisiblePasses';
import { useCurrentSite, useSite } from '@/features/location/useSite';
import { useNow } from '@/hooks/useNow';

/** `usesCurrentSite` ignores the site chosen on the Sky tab, as Home does. */
type Props = StaticScreenProps<{ usesCurrentSite: boolean } | undefined>;

export function IssPassesScreen({ route }: Props): ReactElement {
  const currentSite = useCurrentSite();
  const selectedSite = useSite();
  const site = route.params?.usesCurrentSite ? currentSite : selectedSite;
  const now = useNow();
  const statusQuery = useIssStatus();
  const { elements, passes } = useVisiblePasses(site, now);
  const [nextPass, ...laterPasses] = passes ?? [];

  return (
    <ScreenLayout
      eyebrow={`Space Station · ${site.name}`}
      title="Visible passes"
      subtitle="Look for a bright, steady star on the move."
      onRefresh={statusQuery.refetch}
    >
      <OrbitAgeNotice elements={elements} now={now} />
      {!elements && <MissingOrbit query={statusQuery} />}
      {elements && !passes && <Skeleton />}
      {elements && passes?.length === 0 && (
        <EmptyState
          icon="moon-outline"
          title="No visible passes"
          message={`Up to ${formatOrbitExpiry(elements, site.zone)}, every pass here is too low, in daylight or in the Earth's shadow.`}
        />
      )}
      {nextPass && <NextPassCard pass={nextPass} site={site} now={now} />}
      {laterPasses.length > 0 && (
        <>
          <SectionHeader title="Later passes" />
          <RowGroup>
            {laterPasses.map((pass) => (
              <PassListRow key={pass.startsAt.getTime()} pass={pass} site={site} now={now} />
            ))}
          </RowGroup>
        </>
      )}
      {nextPass && (
        <AppText variant="caption">
          A pass is listed while the station is sunlit and over 10° up in a dark sky. The higher it
          climbs, the brighter it is.
        </AppText>
      )}
    </ScreenLayout>
  );
}
