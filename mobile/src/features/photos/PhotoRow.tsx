import type { Photo } from '@atiya/core/schemas/photo';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';

import { getPhotoRestriction } from './photoRestriction';
import { RowThumbnail } from '../images/RowThumbnail';

type Props = {
  photo: Photo;
  subtitle: string;
  /** Defaults to opening the viewer. */
  onPress?: () => void;
};

export function PhotoRow({ photo, subtitle, onPress }: Props): ReactElement {
  const navigation = useNavigation();
  const isPrivate = getPhotoRestriction(photo) !== null;

  return (
    <ListRow
      leading={<RowThumbnail path={photo.thumbnailUrl} isPrivate={isPrivate} />}
      title={photo.title}
      subtitle={subtitle}
      onPress={onPress ?? (() => navigation.navigate('PhotoViewer', { photoId: photo.id }))}
    />
  );
}
