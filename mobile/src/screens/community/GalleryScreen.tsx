import { isVerifiedMember } from '@atiya/core/rules/access';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { PhotoGridSkeleton } from '@/features/photos/PhotoGridSkeleton';
import { useGalleryPhotos, useOwnPhotos } from '@/features/photos/photoQueries';
import { GRID_COLUMN_COUNT, PhotoTile } from '@/features/photos/PhotoTile';
import type { GridScope } from '@/features/photos/useGridPosition';
import { useMember } from '@/state/sessionStore';
import { formatCount } from '@/utils/formatCount';

const SCOPE_OPTIONS: { value: GridScope; label: string }[] = [
  { value: 'gallery', label: 'All photos' },
  { value: 'own', label: 'Your photos' },
];

export function GalleryScreen(): ReactElement {
  const navigation = useNavigation();
  const isVerified = isVerifiedMember(useMember());
  const [selectedScope, setSelectedScope] = useState<GridScope>('gallery');
  const scope = isVerified ? selectedScope : 'gallery';
  const galleryQuery = useGalleryPhotos();
  const ownQuery = useOwnPhotos();
  const showsOwnPhotos = scope === 'own';
  const query = showsOwnPhotos ? ownQuery : galleryQuery;
  const pendingCount = ownQuery.data?.filter(({ status }) => status === 'pending').length ?? 0;

  return (
    <ListScreenLayout
      eyebrow="Astrophotography"
      title="Gallery"
      subtitle="The sky, by our members."
      query={query}
      items={query.data}
      columnCount={GRID_COLUMN_COUNT}
      renderItem={(photo) => <PhotoTile photo={photo} scope={scope} />}
      skeleton={<PhotoGridSkeleton rowCount={4} />}
      emptyState={
        <EmptyState
          icon="images-outline"
          title={showsOwnPhotos ? 'You have not shared a photo' : 'No photos yet'}
          message="A phone picture of the Moon is a fine start."
        />
      }
      footer={
        <Button
          label="Share a photo"
          icon={isVerified ? 'camera-outline' : 'lock-closed-outline'}
          onPress={() => navigation.navigate('PhotoUpload')}
        />
      }
    >
      {isVerified && (
        <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={setSelectedScope} />
      )}
      {!showsOwnPhotos && pendingCount > 0 && (
        <Notice
          tone="accent"
          icon="time-outline"
          message={`You have ${formatCount(pendingCount, 'photo')} waiting for approval`}
          action={{ label: 'View', onPress: () => setSelectedScope('own') }}
        />
      )}
    </ListScreenLayout>
  );
}
