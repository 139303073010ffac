import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';

import { SectionFallback } from '../community/SectionFallback';
import { PhotoGridSkeleton } from './PhotoGridSkeleton';
import { useGalleryPhotos } from './photoQueries';
import { GRID_COLUMN_COUNT, gridStyles, PhotoTile } from './PhotoTile';

export function GallerySection(): ReactElement {
  const navigation = useNavigation();
  const query = useGalleryPhotos();
  const openGallery = (): void => navigation.navigate('Gallery');

  return (
    <>
      <SectionHeader title="Astrophotography" action={{ label: 'Gallery', onPress: openGallery }} />
      {query.data?.length ? (
        <View style={gridStyles.row}>
          {query.data.slice(0, GRID_COLUMN_COUNT).map((photo) => (
            <PhotoTile key={photo.id} photo={photo} scope="gallery" />
          ))}
        </View>
      ) : (
        <SectionFallback
          query={query}
          skeleton={<PhotoGridSkeleton rowCount={1} />}
          icon="images-outline"
          title="The sky, by our members"
          emptyMessage="Be the first to share a photo"
          onPress={openGallery}
        />
      )}
    </>
  );
}
