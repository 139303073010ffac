import type { Photo } from '@atiya/core/schemas/photo';
import { useEffect } from 'react';

import { useGalleryPhotos, useOwnPhotos } from './photoQueries';

export type GridScope = 'gallery' | 'own';

type GridPosition = { photos: Photo[]; index: number };

const PREFETCH_PHOTO_COUNT = 3;

/** Returns null unless the grid lists `photoId`. Loads the grid's next page near its end. */
export function useGridPosition(
  photoId: string,
  scope: GridScope | undefined,
): GridPosition | null {
  const queries = { gallery: useGalleryPhotos(), own: useOwnPhotos() };
  const { data: photos = [], hasNextPage, fetchNextPage } = queries[scope ?? 'gallery'];
  const index = photos.findIndex(({ id }) => id === photoId);
  const isListed = scope !== undefined && index >= 0;
  const needsNextPage = isListed && hasNextPage && index >= photos.length - PREFETCH_PHOTO_COUNT;

  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage, photoId]);

  return isListed ? { photos, index } : null;
}
