import { formatInstant } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ForecastAge } from '@/features/conditions/ForecastAge';
import { useConditions } from '@/features/conditions/useConditions';
import { DigestSection } from '@/features/digest/DigestSection';
import { FeaturedCarousel } from '@/features/featured-images/FeaturedCarousel';
import { ComingUpSection } from '@/features/home/ComingUpSection';
import { NightDial } from '@/features/home/NightDial';
import { createNightHeadline } from '@/features/home/nightHeadline';
import { SkyTiles } from '@/features/home/SkyTiles';
import { useCurrentSite } from '@/features/location/useSite';
import { DeferredContent } from '@/features/sky/DeferredContent';
import { useTonight } from '@/features/sky/useSelectedNight';
import { refetchServerQueries } from '@/services/queryClient';

export function HomeScreen(): ReactElement {
  const tonight = useTonight(useCurrentSite());
  const { site, night, now } = tonight;
  const { data: forecast = [] } = useConditions(site.coordinates);
  const { title, subtitle, staleForecastAt } = createNightHeadline(night, forecast, now, site.zone);
  const date = formatInstant(now, 'longWeekdayDate', site.zone);

  return (
    <ScreenLayout
      eyebrow={site.source === 'device' ? date : `${date} · ${site.name}`}
      title={title}
      subtitle={subtitle}
      onRefresh={refetchServerQueries}
    >
      {staleForecastAt !== undefined && (
        <ForecastAge fetchedAt={staleForecastAt} zone={site.zone} />
      )}
      <NightDial tonight={tonight} />
      <SkyTiles now={now} />
      <DigestSection now={now} />
      <DeferredContent>
        <FeaturedCarousel />
        <ComingUpSection />
      </DeferredContent>
    </ScreenLayout>
  );
}
