import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { RemoteImage } from '@/components/RemoteImage';
import { radii } from '@/theme/tokens';

type Props = { path: string | null; isPrivate?: boolean; fallbackIcon?: IconName };

const THUMBNAIL_SIZE = 52;

export function RowThumbnail({
  path,
  isPrivate,
  fallbackIcon = 'image-outline',
}: Props): ReactElement {
  if (path === null) return <IconTile icon={fallbackIcon} size={THUMBNAIL_SIZE} />;
  return <RemoteImage path={path} isPrivate={isPrivate} style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.tile },
});
