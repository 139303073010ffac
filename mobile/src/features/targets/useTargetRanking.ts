import {
  getRankingSpan,
  type RankingSpanOption,
  rankTargets,
  type TargetFilter,
  type TargetRanking,
} from '@atiya/core/astronomy/targetRanking';
import type { Instrument } from '@atiya/core/catalog/skyObject';
import { areConditionsStale, selectConditionsInSpan } from '@atiya/core/rules/conditions';
import type { HourlyConditions } from '@atiya/core/schemas/conditions';
import { addCalendarDays } from '@atiya/core/time/timeZone';
import { useMemo } from 'react';

import { useConditions } from '@/features/conditions/useConditions';
import { getNight } from '@/features/sky/nightCache';
import { type SelectedNight, useSelectedNight } from '@/features/sky/useSelectedNight';

type RankingChoices = {
  instrument: Instrument;
  filter: TargetFilter;
  spanOption: RankingSpanOption;
};

export type NightRanking = SelectedNight &
  TargetRanking & {
    /** Set between the end of darkness and sunrise, when the following night is ranked instead. */
    darknessEndedAt: Date | null;
    /** A stale forecast hour among those that the scores use. */
    staleConditions: HourlyConditions | undefined;
  };

export function useTargetRanking({ instrument, filter, spanOption }: RankingChoices): NightRanking {
  const selection = useSelectedNight();
  const { data: conditions } = useConditions(selection.site.coordinates);

  return useMemo(() => {
    const { site, now } = selection;
    const { darkness, date } = selection.night;
    const darknessEndedAt =
      selection.isTonight && darkness && now >= darkness.endsAt ? darkness.endsAt : null;
    const night = darknessEndedAt
      ? getNight(site.coordinates, addCalendarDays(date, 1))
      : selection.night;
    const isTonight = selection.isTonight && darknessEndedAt === null;

    const span = getRankingSpan(night, isTonight ? now : night.timeline.startsAt, spanOption);
    const forecastHours = span && conditions ? selectConditionsInSpan(conditions, span) : [];
    const staleConditions = forecastHours.find((hour) => areConditionsStale(hour, now));
    const ranking = rankTargets(night, { span, instrument, filter, forecastHours });
    return { site, now, night, isTonight, darknessEndedAt, staleConditions, ...ranking };
  }, [selection, conditions, instrument, filter, spanOption]);
}
