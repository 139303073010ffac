import type { FeaturedImage } from '@atiya/core/schemas/featuredImage';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PublishedImage } from '@/features/images/PublishedImage';
import { colors, spacing } from '@/theme/tokens';

const PARALLAX_DISTANCE = 20;

type Props = {
  image: FeaturedImage;
  index: number;
  width: number;
  /** The carousel's scroll offset, as a fractional slide index. */
  scrollIndex: SharedValue<number>;
};

export function FeaturedSlide({ image, index, width, scrollIndex }: Props): ReactElement {
  const navigation = useNavigation();
  const parallaxDistance = useReducedMotion() ? 0 : PARALLAX_DISTANCE;
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(scrollIndex.get() - index, -1, 1) * parallaxDistance }],
  }));

  return (
    <Card
      accessibilityLabel={`${image.title}. Image: ${image.credit}`}
      onPress={() => navigation.navigate('FeaturedImage', { image })}
      style={[styles.slide, { width }]}
    >
      <Animated.View style={[styles.image, parallaxStyle]}>
        <PublishedImage imageId={image.imageId} contentFit="cover" />
      </Animated.View>
      <LinearGradient
        colors={[colors.transparent, colors.scrim, colors.background]}
        locations={[0, 0.5, 1]}
        style={styles.caption}
      >
        <AppText variant="sectionTitle" numberOfLines={2}>
          {image.title}
        </AppText>
        <AppText variant="caption" color="bodyText" numberOfLines={2}>
          {image.credit}
        </AppText>
      </LinearGradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  slide: { flexGrow: 1, minHeight: 200, justifyContent: 'flex-end', padding: 0 },
  image: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -PARALLAX_DISTANCE,
    right: -PARALLAX_DISTANCE,
  },
  caption: { padding: spacing.card, paddingTop: 44 },
});
