import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { QueryContent } from '@/components/QueryContent';
import { PagingButtons } from '@/features/photos/PagingButtons';
import { PhotoActions } from '@/features/photos/PhotoActions';
import { PhotoCaption } from '@/features/photos/PhotoCaption';
import { PhotoPager } from '@/features/photos/PhotoPager';
import { usePhoto } from '@/features/photos/photoQueries';
import { type GridScope, useGridPosition } from '@/features/photos/useGridPosition';
import { colors } from '@/theme/tokens';

/** With `scope`, the viewer moves through that grid's photos. */
type Props = StaticScreenProps<{ photoId: string; scope?: GridScope }>;

export function PhotoViewerScreen({ route }: Props): ReactElement {
  const { photoId, scope } = route.params;
  const navigation = useNavigation();
  const query = usePhoto(photoId);
  const photo = query.data;
  const gridPosition = useGridPosition(photoId, scope);

  function showPhotoAt(index: number): void {
    const targetPhoto = gridPosition?.photos[index];
    if (targetPhoto) navigation.dispatch(CommonActions.setParams({ photoId: targetPhoto.id }));
  }

  return (
    <ScreenFrame
      isBehindHeader
      headerAction={photo && <PhotoActions photo={photo} />}
      footer={photo && <PhotoCaption key={photoId} photo={photo} />}
    >
      <View style={styles.content}>
        <QueryContent
          query={query}
          skeleton={<ActivityIndicator aria-label="Loading" color={colors.accent} />}
        >
          {(loadedPhoto) => (
            <PhotoPager
              // A photo that leaves the grid changes index, which must not scroll it.
              key={gridPosition ? 'grid' : 'single'}
              photo={loadedPhoto}
              {...(gridPosition ?? { photos: [loadedPhoto], index: 0 })}
              onIndexChange={showPhotoAt}
            />
          )}
        </QueryContent>
        {gridPosition && (
          <PagingButtons
            index={gridPosition.index}
            photoCount={gridPosition.photos.length}
            onIndexChange={showPhotoAt}
          />
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
});
