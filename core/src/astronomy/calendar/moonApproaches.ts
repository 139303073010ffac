import { describePosition } from '../compass';
import { CIVIL_DARKNESS_SUN_ALTITUDE_DEGREES } from '../darkness';
import { computeBodyPosition, type PlanetName } from '../positions';
import { assessBodyVisibility, MIN_ELONGATION_DEGREES } from './bodyVisibility';
import {
  type CalendarContext,
  createEntryId,
  type EntryTask,
  type SkyCalendarEntry,
} from './entry';
import { ALL_PLANETS, type Ephemeris, measureSeparationDegrees } from './ephemeris';
import { findClosestApproachesMs, findLocalContacts } from './eventSearch';
import { createTimeFormatter, getInstrumentNote, joinSentences } from './notes';
import { createStarTargets } from './occultableStars';

type ApproachTarget = { name: string; ephemeris: Ephemeris; planet?: PlanetName };

type ContactView = { isMoonUp: boolean; isVisible: boolean; description: string };

const MAX_CLOSE_PASS_SEPARATION_DEGREES = 5;
// The Moon's greatest parallax plus its greatest angular radius.
const MAX_OCCULTATION_SEPARATION_DEGREES = 1.31;

function assessContact({ observer }: CalendarContext, time: Date): ContactView {
  const moon = computeBodyPosition('Moon', observer, time);
  if (moon.altitudeDegrees <= 0) {
    return { isMoonUp: false, isVisible: false, description: 'below the horizon' };
  }
  const sunAltitudeDegrees = computeBodyPosition('Sun', observer, time).altitudeDegrees;
  if (sunAltitudeDegrees < CIVIL_DARKNESS_SUN_ALTITUDE_DEGREES) {
    return { isMoonUp: true, isVisible: true, description: describePosition(moon) };
  }
  const description = sunAltitudeDegrees > 0 ? 'in daylight' : 'in bright twilight';
  return { isMoonUp: true, isVisible: false, description };
}

/** Contacts are for the target's centre. Returns null if the Moon misses it or is not up. */
function* findOccultationEntry(
  context: CalendarContext,
  { name, ephemeris }: ApproachTarget,
  approachMs: number,
): Generator<void, SkyCalendarEntry | null> {
  const { ephemerides, observer, zone } = context;
  const separationDegrees = measureSeparationDegrees(ephemerides.Moon, ephemeris, approachMs);
  if (separationDegrees > MAX_OCCULTATION_SEPARATION_DEGREES) return null;
  const target = { ephemeris, radiusKm: 0 };
  const contacts = yield* findLocalContacts(ephemerides.Moon, target, observer, approachMs);
  if (!contacts) return null;

  const { peakAt, span } = contacts;
  const ingress = assessContact(context, span.startsAt);
  const egress = assessContact(context, span.endsAt);
  if (!ingress.isMoonUp && !egress.isMoonUp) return null;
  const formatTime = createTimeFormatter(peakAt, zone);
  const isVisible = ingress.isVisible || egress.isVisible;
  return {
    id: createEntryId(`occultation ${name}`, approachMs),
    type: 'occultation',
    title: `Moon occults ${name}`,
    peakAt,
    ...span,
    isVisible,
    visibilityNote: joinSentences(
      `${name} disappears behind the Moon at ${formatTime(span.startsAt)}, ${ingress.description}.`,
      `It reappears at ${formatTime(span.endsAt)}, ${egress.description}.`,
      isVisible && (getInstrumentNote(name) ?? 'Binoculars help.'),
    ),
  };
}

function createClosePassEntry(
  context: CalendarContext,
  { planet, ephemeris }: ApproachTarget,
  approachMs: number,
): SkyCalendarEntry | null {
  if (!planet || getInstrumentNote(planet)) return null;
  const separationDegrees = measureSeparationDegrees(
    context.ephemerides.Moon,
    ephemeris,
    approachMs,
  );
  if (separationDegrees >= MAX_CLOSE_PASS_SEPARATION_DEGREES) return null;
  return {
    id: createEntryId(`conjunction Moon ${planet}`, approachMs),
    type: 'conjunction',
    title: `Moon near ${planet}`,
    peakAt: new Date(approachMs),
    ...assessBodyVisibility(context, approachMs, planet, 'Moon'),
  };
}

/** Finds occultations, and close passes of the bright planets that are not visible occultations. */
export function* findMoonApproachEntries(context: CalendarContext): EntryTask {
  const { ephemerides, gridTimesMs } = context;
  const targets: ApproachTarget[] = [
    ...ALL_PLANETS.map((planet) => ({ name: planet, planet, ephemeris: ephemerides[planet] })),
    ...createStarTargets(),
  ];
  const entries: (SkyCalendarEntry | null)[] = [];
  for (const target of targets) {
    for (const timeMs of findClosestApproachesMs(gridTimesMs, ephemerides.Moon, target.ephemeris)) {
      yield;
      const elongationDegrees = measureSeparationDegrees(target.ephemeris, ephemerides.Sun, timeMs);
      if (elongationDegrees < MIN_ELONGATION_DEGREES) continue;
      const occultation = yield* findOccultationEntry(context, target, timeMs);
      entries.push(occultation);
      if (!occultation?.isVisible) entries.push(createClosePassEntry(context, target, timeMs));
    }
    yield;
  }
  return entries.filter((entry) => entry !== null);
}
