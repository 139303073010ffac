import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { ListRow } from '@/components/ListRow';
import { formatBortleClass } from '@/features/spots/bortleClasses';
import { BortleTile } from '@/features/spots/BortleTile';
import { useSpots } from '@/features/spots/useSpots';

export function AdminSpotsScreen(): ReactElement {
  const navigation = useNavigation();
  const spotsQuery = useSpots();

  return (
    <ListScreenLayout
      eyebrow="Admin"
      title="Dark-sky spots"
      isGrouped
      query={spotsQuery}
      items={spotsQuery.data}
      renderItem={(spot) => (
        <ListRow
          title={spot.name}
          subtitle={formatBortleClass(spot.bortle)}
          leading={<BortleTile bortle={spot.bortle} />}
          onPress={() => navigation.navigate('SpotEditor', { spot })}
        />
      )}
      emptyState={
        <EmptyState
          icon="map-outline"
          title="No spots yet"
          message="A spot appears on the Dark-Sky Map and as a place to view the sky from."
        />
      }
      footer={
        <Button label="New spot" icon="add" onPress={() => navigation.navigate('SpotEditor', {})} />
      }
    />
  );
}
