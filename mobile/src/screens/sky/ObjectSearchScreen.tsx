import { SKY_OBJECTS } from '@atiya/core/catalog/catalog';
import { searchSkyObjects } from '@atiya/core/catalog/search';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { SearchField } from '@/components/SearchField';
import { getNightLabel } from '@/features/objects/nightLabel';
import { SearchResultRow } from '@/features/objects/SearchResultRow';
import { createSkyMoment } from '@/features/sky/skyMoment';
import { useSelectedNight } from '@/features/sky/useSelectedNight';
import { formatCount } from '@/utils/formatCount';

const HIGHLIGHT_OBJECTS = SKY_OBJECTS.filter((object) => object.isHighlight);

export function ObjectSearchScreen(): ReactElement {
  const selection = useSelectedNight();
  const moment = createSkyMoment(selection, null);
  const [searchText, setSearchText] = useState('');
  const isBlank = searchText.trim() === '';
  const objects = isBlank ? HIGHLIGHT_OBJECTS : searchSkyObjects(searchText);

  return (
    <ListScreenLayout
      eyebrow={`${getNightLabel(selection)} · ${selection.site.name}`}
      title="Search the sky"
      isGrouped
      items={objects}
      renderItem={(object) => <SearchResultRow object={object} moment={moment} />}
      emptyState={
        <EmptyState
          icon="search-outline"
          title="Nothing by that name"
          message="Try a planet, a bright star, a constellation or a number such as M31 or NGC 869."
        />
      }
    >
      <SearchField
        placeholder="Name or number"
        value={searchText}
        onChange={setSearchText}
        autoFocus
      />
      <AppText variant="secondary" aria-live="polite">
        {isBlank
          ? 'The Moon, planets and showpieces'
          : formatCount(objects.length, 'match', 'matches')}
      </AppText>
    </ListScreenLayout>
  );
}
