import type { Photo } from '@atiya/core/schemas/photo';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { RemoteImage } from '@/components/RemoteImage';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/theme/tokens';
import { TONE_COLORS } from '@/theme/tones';

import { getPhotoRestriction } from './photoRestriction';
import type { GridScope } from './useGridPosition';

export const GRID_COLUMN_COUNT = 3;

type Props = { photo: Photo; scope: GridScope };

export function PhotoTile({ photo, scope }: Props): ReactElement {
  const navigation = useNavigation();
  const restriction = getPhotoRestriction(photo);

  return (
    <Touchable
      aria-label={`${photo.title}, ${restriction?.label ?? `shared by ${photo.memberName}`}`}
      onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id, scope })}
      style={gridStyles.tile}
    >
      <RemoteImage
        path={photo.thumbnailUrl}
        isPrivate={restriction !== null}
        style={StyleSheet.absoluteFill}
      />
      {restriction && (
        <AppText
          variant="smallLabel"
          color={TONE_COLORS[restriction.tone].text}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={gridStyles.status}
        >
          {restriction.label}
        </AppText>
      )}
    </Touchable>
  );
}

export const gridStyles = StyleSheet.create({
  rows: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  // `maxWidth` keeps the tiles of an incomplete row at a column's width.
  tile: {
    flex: 1,
    maxWidth: '32.3%',
    aspectRatio: 1,
    borderRadius: radii.button,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  status: {
    marginTop: 'auto',
    paddingVertical: spacing.tiny,
    textAlign: 'center',
    backgroundColor: colors.scrim,
  },
});
