import type { SocietyEvent } from '../schemas/event';

type EventCoordinates = Pick<SocietyEvent, 'lat' | 'lng'>;

/** About 200 m. A smaller change corrects the pin within the same venue. */
const MIN_MOVE_DEGREES = 0.002;

/**
 * Adding or removing coordinates is not a move. The SQL function `announce_event_change` applies
 * the same rule to a save.
 */
export function haveCoordinatesMoved(saved: EventCoordinates, edited: EventCoordinates): boolean {
  return (['lat', 'lng'] as const).some((field) => {
    const [savedDegrees, editedDegrees] = [saved[field], edited[field]];
    if (savedDegrees === null || editedDegrees === null) return false;
    return Math.abs(editedDegrees - savedDegrees) >= MIN_MOVE_DEGREES;
  });
}
