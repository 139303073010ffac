import type { RankingSpanOption, TargetFilter } from '@atiya/core/astronomy/targetRanking';
import type { Instrument } from '@atiya/core/catalog/skyObject';

import type { ChoiceOption } from '@/components/ChoiceProps';

export const INSTRUMENT_OPTIONS: ChoiceOption<Instrument>[] = [
  { value: 'eye', label: 'Naked eye' },
  { value: 'binocular', label: 'Binoculars' },
  { value: 'telescope', label: 'Small telescope' },
];

export const TARGET_FILTER_OPTIONS: ChoiceOption<TargetFilter>[] = [
  { value: 'highlights', label: 'Highlights' },
  { value: 'planets', label: 'Planets' },
  { value: 'stars', label: 'Stars' },
  { value: 'deep_sky', label: 'Deep sky' },
  { value: 'all', label: 'All' },
];

export function listSpanOptions(isDarkNow: boolean): ChoiceOption<RankingSpanOption>[] {
  return [
    { value: 'next_3_hours', label: isDarkNow ? 'Next 3 hours' : 'First 3 hours' },
    { value: 'rest_of_night', label: 'Until dawn' },
  ];
}
