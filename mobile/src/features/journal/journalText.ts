import { formatInstant, getSocietyZoneSuffix } from '@atiya/core/time/formatting';

const SEEING_DESCRIPTIONS = ['very poor', 'poor', 'fair', 'good', 'excellent'];

export const SEEING_OPTIONS = SEEING_DESCRIPTIONS.map((_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function formatSeeing(seeing: number): string {
  return `Seeing ${seeing} of 5, ${SEEING_DESCRIPTIONS[seeing - 1]}`;
}

export function formatObservationTime(observedAt: string): string {
  return formatInstant(observedAt, 'dateTime', 'society') + getSocietyZoneSuffix(observedAt);
}
