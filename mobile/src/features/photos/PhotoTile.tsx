import type { Photo } from '@atiya/core/schemas/photo';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { RemoteImage } from '@/components/RemoteImage';
import { Touchable } from '@/components/Touchable';
import { colors, radii } from '@/theme/tokens';

import { getPhotoRestriction } from './photoRestriction';

export const GRID_COLUMN_COUNT = 3;

type Props = { photo: Photo };

export function PhotoTile({ photo }: Props): ReactElement {
  const navigation = useNavigation();
  const restriction = getPhotoRestriction(photo);

  return (
    <Touchable
      aria-label={`${photo.title}, ${restriction?.label ?? `shared by ${photo.memberName}`}`}
      onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id })}
      style={gridStyles.tile}
    >
      <RemoteImage
        path={photo.thumbnailUrl}
        isPrivate={restriction !== null}
        style={StyleSheet.absoluteFill}
      />
      {restriction && (
        <View style={gridStyles.badge}>
          <Badge label={restriction.label} tone={restriction.tone} />
        </View>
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
  badge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
});
