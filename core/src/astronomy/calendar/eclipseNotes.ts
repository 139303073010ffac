import type { EclipseKind } from 'astronomy-engine';

import type { TimeSpan } from '../timeSpan';
import type { TimeFormatter } from './notes';

export const ECLIPSE_KIND_NAMES: Record<EclipseKind, string> = {
  penumbral: 'Penumbral',
  partial: 'Partial',
  annular: 'Annular',
  total: 'Total',
};

/** For a disc that is partly covered, so the result is never 0% or 100%. */
export function describeCoverage(fraction: number): string {
  const percent = Math.min(Math.max(fraction * 100, 0.1), 99.9);
  return `${percent.toFixed(percent < 1 || percent > 99 ? 1 : 0)}%`;
}

/** Says how much of `eclipseSpan` happens with `body` above the horizon. */
export function describeEclipseSpan(
  body: 'Sun' | 'Moon',
  eclipseSpan: TimeSpan,
  visibleSpan: TimeSpan,
  formatTime: TimeFormatter,
): string {
  const prefix = body.toLowerCase();
  const startLabel = visibleSpan.startsAt > eclipseSpan.startsAt ? `${prefix}rise at ` : '';
  const endLabel = visibleSpan.endsAt < eclipseSpan.endsAt ? `${prefix}set at ` : '';
  return `Visible from ${startLabel}${formatTime(visibleSpan.startsAt)} until ${endLabel}${formatTime(visibleSpan.endsAt)}.`;
}
