import {
  getRankingSpan,
  type RankingSpanOption,
  rankTargets,
  type TargetFilter,
  type TargetRanking,
} from '@atiya/core/astronomy/targetRanking';
import { listPlanetStates } from '@atiya/core/astronomy/visibility';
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

export type Dawn = { darknessEndedAt: Date; visiblePlanetNames: string[] };

export type NightRanking = SelectedNight &
  TargetRanking & {
    /** Set between the end of darkness and sunrise, when the following night is ranked instead. */
    dawn: Dawn | null;
    /** A stale forecast hour among those that the scores use. */
    staleConditions: HourlyConditions | undefined;
  };

function findDawn({ night, isTonight, now }: SelectedNight): Dawn | null {
  if (!isTonight || !night.darkness || now < night.darkness.endsAt) return null;
  const visiblePlanetNames = listPlanetStates(night, now)
    .filter(({ visibility }) => visibility === 'visible')
    .map(({ object }) => object.name);
  return { darknessEndedAt: night.darkness.endsAt, visiblePlanetNames };
}

export function useTargetRanking({ instrument, filter, spanOption }: RankingChoices): NightRanking {
  const selection = useSelectedNight();
  const { data: conditions } = useConditions(selection.site.coordinates);

  return useMemo(() => {
    const { site, now } = selection;
    const dawn = findDawn(selection);
    const night = dawn
      ? getNight(site.coordinates, addCalendarDays(selection.night.date, 1))
      : selection.night;
    const isTonight = selection.isTonight && dawn === null;

    const span = getRankingSpan(night, isTonight ? now : night.timeline.startsAt, spanOption);
    const forecastHours = span && conditions ? selectConditionsInSpan(conditions, span) : [];
    const staleConditions = forecastHours.find((hour) => areConditionsStale(hour, now));
    const ranking = rankTargets(night, { span, instrument, filter, forecastHours });
    return { site, now, night, isTonight, dawn, staleConditions, ...ranking };
  }, [selection, conditions, instrument, filter, spanOption]);
}
