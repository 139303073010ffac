import { describe, expect, it } from 'vitest';

import { findHighlight, hasEntryEnded } from '../../../src/astronomy/calendar/highlight';
import { mergePublishedEntries } from '../../../src/astronomy/calendar/publishedEntries';

describe('mergePublishedEntries', () => {
  it("merges in time order the events that are in the month in the site's zone", () => {
    const computedEntries = [{ title: 'Computed', peakAt: new Date('2027-02-10T00:00:00Z') }];
    const skyEvents = [
      { title: '31 January', peakAt: '2027-01-31T18:29:00Z' },
      { title: '1 February', peakAt: '2027-01-31T18:30:00Z' },
      { title: '1 March', peakAt: '2027-02-28T18:30:00Z' },
    ];

    const entries = mergePublishedEntries(computedEntries, skyEvents, '2027-02', 'society');

    expect(entries.map(({ title }) => title)).toEqual(['1 February', 'Computed']);
  });

  it.each([
    ['eclipse', 'Partial solar eclipse', true],
    ['eclipse', 'Ring of fire', true],
    ['eclipse', 'Solar eclipse at the Lunar New Year', true],
    ['eclipse', 'Total LUNAR eclipse', false],
    ['conjunction', 'Solar system parade', false],
  ])('sets the eye-safety warning of the %s "%s" to %s', (type, title, expected) => {
    const skyEvent = { type, title, peakAt: '2027-02-06T12:00:00Z' };

    const [entry] = mergePublishedEntries([], [skyEvent], '2027-02', 'society');

    expect(entry.needsEyeSafetyWarning).toBe(expected);
  });
});

it('highlights the most interesting type among the entries computed to be visible', () => {
  const entries = [
    { type: 'conjunction', isVisible: true },
    { type: 'eclipse', isVisible: false },
    { type: 'occultation', isVisible: true, isPublished: true },
    { type: 'meteor_shower', isVisible: true },
  ];

  expect(findHighlight(entries).type).toBe('meteor_shower');
});

describe('hasEntryEnded', () => {
  const peakAt = new Date('2027-08-02T10:00:00Z');
  const sameEvening = new Date('2027-08-02T16:00:00Z');

  it('is false during a viewing span that follows the peak', () => {
    const viewingSpan = {
      startsAt: new Date('2027-08-02T14:00:00Z'),
      endsAt: new Date('2027-08-02T22:00:00Z'),
    };

    expect(hasEntryEnded({ peakAt, viewingSpan }, sameEvening)).toBe(false);
  });

  it('is true after the last contact', () => {
    const endsAt = new Date('2027-08-02T11:00:00Z');

    expect(hasEntryEnded({ peakAt, endsAt }, sameEvening)).toBe(true);
  });
});
