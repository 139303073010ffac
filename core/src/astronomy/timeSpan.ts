export type TimeSpan = { startsAt: Date; endsAt: Date };

export function createSpan(startMs: number, endMs: number): TimeSpan {
  return { startsAt: new Date(startMs), endsAt: new Date(endMs) };
}

export function getDurationMs(span: TimeSpan): number {
  return span.endsAt.getTime() - span.startsAt.getTime();
}

/** Both bounds are inclusive. A null `span` contains no instant. */
export function isWithinSpan(time: Date, span: TimeSpan | null): boolean {
  const timeMs = time.getTime();
  return span !== null && timeMs >= span.startsAt.getTime() && timeMs <= span.endsAt.getTime();
}

export function clampToSpanMs(timeMs: number, span: TimeSpan): number {
  return Math.min(Math.max(timeMs, span.startsAt.getTime()), span.endsAt.getTime());
}

/** Returns null if the spans share no duration. */
export function intersectSpans(first: TimeSpan | null, second: TimeSpan | null): TimeSpan | null {
  if (!first || !second) return null;
  const startMs = Math.max(first.startsAt.getTime(), second.startsAt.getTime());
  const endMs = Math.min(first.endsAt.getTime(), second.endsAt.getTime());
  return startMs < endMs ? createSpan(startMs, endMs) : null;
}

/** Returns the part of `span` after `time`, or null if there is none. */
export function getRemainingSpan(span: TimeSpan | null, time: Date): TimeSpan | null {
  return span && intersectSpans(span, { startsAt: time, endsAt: span.endsAt });
}

/** Returns the parts of `spans` that lie inside `range`. */
export function clipSpans(spans: TimeSpan[], range: TimeSpan | null): TimeSpan[] {
  return spans.flatMap((span) => intersectSpans(span, range) ?? []);
}

/** Returns the parts of `range` outside `spans`, which must be disjoint and in time order. */
export function subtractSpans(range: TimeSpan | null, spans: TimeSpan[]): TimeSpan[] {
  if (!range) return [];
  const gaps: TimeSpan[] = [];
  let startsAt = range.startsAt;
  for (const span of clipSpans(spans, range)) {
    gaps.push({ startsAt, endsAt: span.startsAt });
    startsAt = span.endsAt;
  }
  gaps.push({ startsAt, endsAt: range.endsAt });
  return gaps.filter((gap) => getDurationMs(gap) > 0);
}

export function findLongestSpan(spans: TimeSpan[]): TimeSpan | null {
  return (
    [...spans].sort((first, second) => getDurationMs(second) - getDurationMs(first))[0] ?? null
  );
}

/** Position of `time` in `span`: 0 at the start and 1 at the end, clamped to that range. */
export function getSpanFraction(span: TimeSpan, time: Date): number {
  const fraction = (time.getTime() - span.startsAt.getTime()) / getDurationMs(span);
  return Math.min(Math.max(fraction, 0), 1);
}

export function getTimeAtFraction(span: TimeSpan, fraction: number): Date {
  return new Date(span.startsAt.getTime() + fraction * getDurationMs(span));
}
