import type { RankingSpanOption, TargetFilter } from '@atiya/core/astronomy/targetRanking';
import { isWithinSpan } from '@atiya/core/astronomy/timeSpan';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextButton } from '@/components/TextButton';
import { LocationChip } from '@/features/location/LocationChip';
import { getNightLabel } from '@/features/objects/nightLabel';
import { RankedTargetRow } from '@/features/targets/RankedTargetRow';
import {
  INSTRUMENT_OPTIONS,
  listSpanOptions,
  TARGET_FILTER_OPTIONS,
} from '@/features/targets/rankingChoices';
import { RankingSummary } from '@/features/targets/RankingSummary';
import { useTargetRanking } from '@/features/targets/useTargetRanking';
import { useInstrumentStore } from '@/state/instrumentStore';
import { useSkySelectionStore } from '@/state/skySelectionStore';

export function TelescopeHelperScreen(): ReactElement {
  const { instrument } = useInstrumentStore();
  const [filter, setFilter] = useState<TargetFilter>('highlights');
  const [spanOption, setSpanOption] = useState<RankingSpanOption>('next_3_hours');
  const ranking = useTargetRanking({ instrument, filter, spanOption });
  const hasSelectedNight = useSkySelectionStore((selection) => selection.nightDate !== null);
  const { darkness } = ranking.night;

  return (
    <ListScreenLayout
      eyebrow={getNightLabel(ranking)}
      title="Telescope Helper"
      headerAction={
        hasSelectedNight &&
        !ranking.isTonight && (
          <TextButton
            label="Tonight"
            accessibilityLabel="Back to tonight"
            onPress={() => useSkySelectionStore.setState({ nightDate: null, sliderTime: null })}
          />
        )
      }
      isGrouped
      items={ranking.targets.map((target) => ({ ...target, id: target.object.id }))}
      renderItem={(target) => <RankedTargetRow target={target} selection={ranking} />}
      emptyState={
        darkness ? (
          <EmptyState
            icon="telescope-outline"
            title="Nothing is high enough"
            message="No target of this kind is above 15° in these hours. Try another kind, a longer span or a larger instrument."
          />
        ) : (
          <EmptyState
            icon="sunny-outline"
            title="No darkness on this night"
            message="The Sun does not sink 12° below the horizon here. Choose another site, or another night on the Sky tab."
          />
        )
      }
    >
      <SegmentedControl
        options={INSTRUMENT_OPTIONS}
        value={instrument}
        onChange={(value) => useInstrumentStore.setState({ instrument: value })}
      />
      <FilterChips options={TARGET_FILTER_OPTIONS} value={filter} onChange={setFilter} />
      <View style={styles.row}>
        <ChoiceChips
          options={listSpanOptions(isWithinSpan(ranking.now, darkness))}
          value={spanOption}
          onChange={setSpanOption}
        />
        <LocationChip />
      </View>
      <RankingSummary ranking={ranking} />
    </ListScreenLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 6 },
});
