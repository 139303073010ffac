import type { Photo } from '@atiya/core/schemas/photo';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { colors } from '@/theme/tokens';

import { PhotoPage } from './PhotoPage';
import { usePagingGesture } from './usePagingGesture';
import { useZoomGesture } from './useZoomGesture';

type Props = {
  /** The latest version of the photo at `index`. */
  photo: Photo;
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
};

/** A zoomable photo as wide as the window. A swipe moves to an adjacent one of `photos`. */
export function PhotoPager({ photo, photos, index, onIndexChange }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [aspectRatiosById, setAspectRatiosById] = useState<Record<string, number>>({});
  const { zoomGesture, transform } = useZoomGesture(photo.id, {
    viewport: { width, height },
    imageAspectRatio: aspectRatiosById[photo.id] ?? 1,
  });
  const { pagingGesture, scrollIndex } = usePagingGesture({
    index,
    pageCount: photos.length,
    pageWidth: width,
    transform,
    onIndexChange,
  });

  function renderPage(pageIndex: number): ReactElement | null {
    const pagePhoto = pageIndex === index ? photo : photos[pageIndex];
    if (pagePhoto === undefined) return null;
    return (
      <PhotoPage
        key={pagePhoto.id}
        photo={pagePhoto}
        index={pageIndex}
        isCurrent={pageIndex === index}
        width={width}
        scrollIndex={scrollIndex}
        transform={transform}
        onLoad={(aspectRatio) =>
          setAspectRatiosById((ratios) => ({ ...ratios, [pagePhoto.id]: aspectRatio }))
        }
      />
    );
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(zoomGesture, pagingGesture)}>
      <View
        accessible
        role="img"
        aria-label={photo.title}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.viewport}
      >
        {[index - 1, index, index + 1].map(renderPage)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
