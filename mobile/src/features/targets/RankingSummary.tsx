import { formatInstant } from '@atiya/core/time/formatting';
import type { DisplayZone } from '@atiya/core/time/timeZone';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { ForecastAge } from '@/features/conditions/ForecastAge';
import { formatTimeSpan } from '@/features/sky/skyText';

import type { Dawn, NightRanking } from './useTargetRanking';

type Props = { ranking: NightRanking };

function describeDawn({ darknessEndedAt, visiblePlanetNames }: Dawn, zone: DisplayZone): string {
  const sentences = [`Darkness ended at ${formatInstant(darknessEndedAt, 'time', zone)}.`];
  if (visiblePlanetNames.length > 0)
    sentences.push(`Still visible: ${visiblePlanetNames.join(', ')}.`);
  return [...sentences, 'The list below is for the coming night.'].join(' ');
}

export function RankingSummary({ ranking }: Props): ReactElement {
  const { darkSpan, dawn, staleConditions, usesForecast } = ranking;
  const { zone } = ranking.site;
  const basis = usesForecast
    ? 'Ranked by height, cloud and seeing'
    : 'If the sky is clear: ranked by height';

  return (
    <>
      {dawn && <Notice tone="accent" icon="sunny-outline" message={describeDawn(dawn, zone)} />}
      {darkSpan && (
        <AppText variant="secondary">{`${basis}, ${formatTimeSpan(darkSpan, zone)}.`}</AppText>
      )}
      {staleConditions && <ForecastAge fetchedAt={staleConditions.fetchedAt} zone={zone} />}
    </>
  );
}
