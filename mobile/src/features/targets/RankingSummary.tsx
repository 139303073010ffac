import { formatInstant } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { ForecastAge } from '@/features/conditions/ForecastAge';
import { formatTimeSpan } from '@/features/sky/skyText';

import type { NightRanking } from './useTargetRanking';

type Props = { ranking: NightRanking };

export function RankingSummary({ ranking }: Props): ReactElement {
  const { darkSpan, darknessEndedAt, staleConditions, usesForecast } = ranking;
  const { zone } = ranking.site;
  const basis = usesForecast
    ? 'Ranked by height, cloud and seeing'
    : 'If the sky is clear: ranked by height';

  return (
    <>
      {darknessEndedAt && (
        <Notice
          tone="accent"
          icon="sunny-outline"
          message={`Darkness ended at ${formatInstant(darknessEndedAt, 'time', zone)}. These targets are for the coming night.`}
        />
      )}
      {darkSpan && (
        <AppText variant="secondary">{`${basis}, ${formatTimeSpan(darkSpan, zone)}.`}</AppText>
      )}
      {staleConditions && <ForecastAge fetchedAt={staleConditions.fetchedAt} zone={zone} />}
    </>
  );
}
