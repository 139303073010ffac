import type { DisplayZone } from '../../time/timeZone';
import type { Observer } from '../observer';
import type { BodyName } from '../positions';
import type { TimeSpan } from '../timeSpan';
import type { Ephemeris } from './ephemeris';

export type SkyCalendarEntryType =
  'moon_quarter' | 'conjunction' | 'opposition' | 'occultation' | 'meteor_shower' | 'eclipse';

export type EntryVisibility = {
  /** Whether the observer can see the event in a clear sky. */
  isVisible: boolean;
  visibilityNote: string;
  /** When to look; it need not contain the peak. An occultation has only its contacts. */
  viewingSpan?: TimeSpan;
};

export type SkyCalendarEntry = EntryVisibility & {
  /** The same for every observer and zone. */
  id: string;
  type: SkyCalendarEntryType;
  title: string;
  peakAt: Date;
  /** The first and last contacts of an occultation or an eclipse. */
  startsAt?: Date;
  endsAt?: Date;
  /** Set on every solar eclipse. */
  needsEyeSafetyWarning?: boolean;
  /** Set on an admin's entry, whose visibility is not computed for the observer. */
  isPublished?: boolean;
};

export type CalendarContext = {
  observer: Observer;
  zone: DisplayZone;
  gridTimesMs: number[];
  ephemerides: Record<BodyName, Ephemeris>;
};

export type EntryTask = Generator<void, SkyCalendarEntry[]>;

/** `geocentricTimeMs` must not depend on the observer, or the identifier would. */
export function createEntryId(name: string, geocentricTimeMs: number): string {
  const date = new Date(geocentricTimeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
  return `${name.toLowerCase().replace(/ /g, '-')}-${date}`;
}
