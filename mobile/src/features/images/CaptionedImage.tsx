import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, radii, spacing } from '@/theme/tokens';

import { PublishedImage } from './PublishedImage';

type Props = { imageId: string; title?: string; credit?: string; aspectRatio?: number };

/** Shows the whole image, since a diagram has labels at its edges. */
export function CaptionedImage({
  imageId,
  title,
  credit,
  aspectRatio = 3 / 2,
}: Props): ReactElement {
  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={title || 'Image'}
        style={[styles.frame, { aspectRatio }]}
      >
        <PublishedImage imageId={imageId} contentFit="contain" />
      </View>
      {title ? (
        <AppText variant="secondary" color="bodyText">
          {title}
        </AppText>
      ) : null}
      {credit ? <AppText variant="caption">{`Image: ${credit}`}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    marginBottom: spacing.small,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
});
