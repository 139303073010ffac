import type { SkyCalendarEntry } from '@atiya/core/astronomy/calendar/entry';
import { findHighlight, hasEntryEnded } from '@atiya/core/astronomy/calendar/highlight';
import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/SectionHeader';
import type { Site } from '@/features/location/useSite';

import { CalendarEntryCard } from './CalendarEntryCard';
import { HighlightCard } from './HighlightCard';

type Props = { entries: SkyCalendarEntry[]; site: Site; now: Date };

/** In a month that is in progress, the entries that have ended move below the remaining ones. */
export function MonthEntries({ entries, site, now }: Props): ReactElement {
  const remainingEntries = entries.filter((entry) => !hasEntryEnded(entry, now));
  const mainEntries = remainingEntries.length > 0 ? remainingEntries : entries;
  const earlierEntries = entries.filter((entry) => !mainEntries.includes(entry));
  const isInProgress = earlierEntries.length > 0;
  const highlight = findHighlight(remainingEntries);

  function renderEntry(entry: SkyCalendarEntry): ReactElement {
    return <CalendarEntryCard key={entry.id} entry={entry} site={site} />;
  }

  return (
    <>
      {highlight && (
        <HighlightCard
          eyebrow={isInProgress ? 'Best still to come' : 'Best of the month'}
          entry={highlight}
          zone={site.zone}
        />
      )}
      {mainEntries.map(renderEntry)}
      {isInProgress && <SectionHeader title="Earlier this month" />}
      {earlierEntries.map(renderEntry)}
    </>
  );
}
