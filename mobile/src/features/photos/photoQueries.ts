import { isVerifiedMember } from '@atiya/core/rules/access';
import type { Photo, PhotoDetails, PhotoReview } from '@atiya/core/schemas/photo';
import type { QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';

import type { QueryState } from '@/components/QueryContent';
import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery, usePagedApiQuery } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';
import { useMember } from '@/state/sessionStore';

import { CHALLENGE_QUERY_KEYS } from '../challenges/challengeQueries';
import { applyListFallback } from '../community/applyListFallback';
import { deleteIfPresent } from '../community/deleteIfPresent';
import { type FilteredQuery, useBlockFilter } from '../discussions/useBlockFilter';

/** A challenge entry embeds its photo. */
export const PHOTO_QUERY_KEYS: QueryKey[] = [
  ['public', 'photos'],
  ['member', 'photos'],
  ...CHALLENGE_QUERY_KEYS,
];

export function useGalleryPhotos(): FilteredQuery<Photo> {
  const query = usePagedApiQuery<Photo>({
    queryKey: ['public', 'photos', 'gallery'],
    url: '/photos',
    params: { status: 'approved' },
    isPersisted: true,
  });
  return useBlockFilter(query, (photo) => photo.memberId);
}

export function useOwnPhotos(): UseInfiniteQueryResult<Photo[]> {
  return usePagedApiQuery({
    queryKey: ['member', 'photos', 'own'],
    url: '/me/photos',
    isEnabled: isVerifiedMember(useMember()),
  });
}

export function usePendingPhotos(): UseInfiniteQueryResult<Photo[]> {
  return usePagedApiQuery({
    queryKey: ['member', 'photos', 'pending'],
    url: '/admin/photos/pending',
  });
}

export function usePhoto(photoId: string): QueryState<Photo> {
  const { data: galleryPhotos = [] } = useGalleryPhotos();
  const { data: ownPhotos = [] } = useOwnPhotos();
  const listedPhoto = [...ownPhotos, ...galleryPhotos].find(({ id }) => id === photoId);
  const query = useApiQuery<Photo>({
    queryKey: [isVerifiedMember(useMember()) ? 'member' : 'public', 'photos', photoId],
    url: `/photos/${photoId}`,
  });
  return applyListFallback(query, listedPhoto);
}

export function useUpdatePhoto(photoId: string): ApiMutation<PhotoDetails> {
  return useApiMutation(
    (details: PhotoDetails) => memberClient.put(`/photos/${photoId}`, details),
    PHOTO_QUERY_KEYS,
  );
}

export function useDeletePhoto(): ApiMutation<string> {
  return useApiMutation(
    (photoId: string) => deleteIfPresent(`/photos/${photoId}`),
    PHOTO_QUERY_KEYS,
  );
}

export function useReviewPhoto(photoId: string): ApiMutation<PhotoReview> {
  return useApiMutation(
    (review: PhotoReview) => memberClient.put(`/admin/photos/${photoId}/review`, review),
    PHOTO_QUERY_KEYS,
  );
}
