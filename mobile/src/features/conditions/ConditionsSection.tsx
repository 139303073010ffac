import type { Night } from '@atiya/core/astronomy/night';
import {
  findConditionsAt,
  hasHourEnded,
  listHourStarts,
  selectConditionsInSpan,
} from '@atiya/core/rules/conditions';
import type { HourlyConditions } from '@atiya/core/schemas/conditions';
import { formatInstant } from '@atiya/core/time/formatting';
import type { DisplayZone } from '@atiya/core/time/timeZone';
import { type ReactElement, useMemo } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { type Stat, StatRow } from '@/components/StatRow';

import type { Site } from '../location/useSite';
import { formatTimeSpan } from '../sky/skyText';
import { CloudBars } from './CloudBars';
import { ForecastAge } from './ForecastAge';
import { MissingForecast } from './MissingForecast';
import { useConditions } from './useConditions';

type Props = { site: Site; night: Night; time: Date };

function listForecastStats(row: HourlyConditions, time: Date, zone: DisplayZone): Stat[] {
  const containsTime = findConditionsAt([row], time) !== undefined;
  return [
    {
      label: containsTime ? 'Cloud' : `Cloud at ${formatInstant(row.hourAt, 'time', zone)}`,
      value: `${row.cloudPct}%`,
    },
    { label: 'Seeing', value: `${row.seeing} of 5` },
  ];
}

export function ConditionsSection({ site, night, time }: Props): ReactElement {
  const query = useConditions(site.coordinates);
  const { nightRows, bars } = useMemo(() => {
    const rows = selectConditionsInSpan(query.data ?? [], night.timeline);
    const hourStarts = rows[0] ? listHourStarts(night.timeline, new Date(rows[0].hourAt)) : [];
    return {
      nightRows: rows,
      bars: hourStarts.map((startsAt) => {
        const row = findConditionsAt(rows, startsAt);
        return { startsAt, row, cloudPct: row?.cloudPct };
      }),
    };
  }, [query.data, night]);

  const shownRow = nightRows.find(({ hourAt }) => !hasHourEnded(hourAt, time)) ?? nightRows.at(-1);
  const stats = [
    ...(shownRow ? listForecastStats(shownRow, time, site.zone) : []),
    ...(night.darkness
      ? [{ label: 'Darkness', value: formatTimeSpan(night.darkness, site.zone) }]
      : []),
  ];

  return (
    <>
      <SectionHeader title="Conditions" />
      <Card>
        {stats.length > 0 && <StatRow stats={stats} />}
        {!night.darkness && <AppText>The sky does not get dark here on this night.</AppText>}
        {shownRow ? (
          <>
            <CloudBars
              bars={bars}
              zone={site.zone}
              selectedIndex={bars.findIndex(({ row }) => row === shownRow)}
            />
            <ForecastAge fetchedAt={shownRow.fetchedAt} zone={site.zone} />
          </>
        ) : (
          <MissingForecast query={query} />
        )}
      </Card>
    </>
  );
}
