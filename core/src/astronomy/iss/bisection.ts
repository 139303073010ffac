import { millisecondsInSecond } from 'date-fns/constants';

export type TimeRange = { startMs: number; endMs: number };

type TimePredicate = (timeMs: number) => boolean;

/**
 * Returns the first whole second at which `predicate` holds, given that it changes from false to
 * true once in the range. Whole seconds make the result independent of the range's bounds.
 */
export function findTransitionMs({ startMs, endMs }: TimeRange, predicate: TimePredicate): number {
  let lowSeconds = Math.floor(startMs / millisecondsInSecond);
  let highSeconds = Math.ceil(endMs / millisecondsInSecond);
  while (highSeconds - lowSeconds > 1) {
    const middleSeconds = Math.floor((lowSeconds + highSeconds) / 2);
    if (predicate(middleSeconds * millisecondsInSecond)) highSeconds = middleSeconds;
    else lowSeconds = middleSeconds;
  }
  return highSeconds * millisecondsInSecond;
}

/** Returns the part of `range` in which `predicate` holds, given that it changes at most once. */
export function restrictRange(range: TimeRange, predicate: TimePredicate): TimeRange | null {
  const holdsAtStart = predicate(range.startMs);
  if (holdsAtStart === predicate(range.endMs)) return holdsAtStart ? range : null;
  const transitionMs = findTransitionMs(range, (timeMs) => predicate(timeMs) !== holdsAtStart);
  return holdsAtStart ? { ...range, endMs: transitionMs } : { ...range, startMs: transitionMs };
}
