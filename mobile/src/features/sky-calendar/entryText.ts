import type { SkyCalendarEntryType } from '@atiya/core/astronomy/calendar/entry';

export const ENTRY_TYPE_NAMES: Record<SkyCalendarEntryType, string> = {
  moon_quarter: 'Moon phase',
  conjunction: 'Conjunction',
  opposition: 'Opposition',
  occultation: 'Occultation',
  meteor_shower: 'Meteor shower',
  eclipse: 'Eclipse',
};

export const ENTRY_TYPE_EXPLANATIONS: Record<SkyCalendarEntryType, string> = {
  moon_quarter: 'The Moon reaches one of its four main phases.',
  conjunction: 'Two worlds appear side by side in the sky.',
  opposition: 'The planet is opposite the Sun, and near its closest and brightest.',
  occultation: 'One object passes in front of another and hides it.',
  meteor_shower: 'The Earth crosses a stream of dust, which burns up as shooting stars.',
  eclipse: 'The Sun, the Earth and the Moon line up.',
};

export const EYE_SAFETY_WARNING =
  'Never look at the Sun without certified eclipse glasses (ISO 12312-2). Sunglasses are not safe. Binoculars, telescopes and cameras need a solar filter over the front.';
