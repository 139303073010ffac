import type { FeaturedImage } from '@atiya/core/schemas/featuredImage';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/theme/tokens';

import { useFeaturedImages } from './featuredImageQueries';
import { FeaturedSlide } from './FeaturedSlide';

const AnimatedFlatList = Animated.createAnimatedComponent(FlatList<FeaturedImage>);

// The visible edge of the next slide shows that the list scrolls.
const NEXT_SLIDE_INSET = 36;
const MAX_SLIDE_WIDTH = 400;

function SlideSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** Renders nothing until there is an image. It moves only when the user scrolls it. */
export function FeaturedCarousel(): ReactElement | null {
  const { data: images = [] } = useFeaturedImages();
  const contentWidth = useWindowDimensions().width - 2 * spacing.screen;
  const slideWidth = Math.min(
    contentWidth - (images.length > 1 ? NEXT_SLIDE_INSET : 0),
    MAX_SLIDE_WIDTH,
  );
  const slideInterval = slideWidth + spacing.medium;
  const scrollIndex = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollIndex.set(contentOffset.x / slideInterval);
  });

  if (images.length === 0) return null;
  return (
    <>
      <SectionHeader title="Featured" />
      <AnimatedFlatList
        horizontal
        data={images}
        renderItem={({ item, index }) => (
          <FeaturedSlide image={item} index={index} width={slideWidth} scrollIndex={scrollIndex} />
        )}
        ItemSeparatorComponent={SlideSeparator}
        // A slide downloads its image when it mounts, so only those near the viewport are mounted.
        initialNumToRender={2}
        windowSize={3}
        snapToInterval={slideInterval}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        style={styles.list}
        contentContainerStyle={styles.slides}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.screen },
  slides: { paddingHorizontal: spacing.screen },
  separator: { width: spacing.medium },
});
