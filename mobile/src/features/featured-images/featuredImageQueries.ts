import type { FeaturedImage } from '@atiya/core/schemas/featuredImage';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useApiQuery, usePagedApiQuery } from '@/hooks/useApiQuery';

export function useFeaturedImages(): UseQueryResult<FeaturedImage[]> {
  return useApiQuery({
    queryKey: ['public', 'featured-images'],
    url: '/featured-images',
    isPersisted: true,
  });
}

export function useAdminFeaturedImages(): UseInfiniteQueryResult<FeaturedImage[]> {
  return usePagedApiQuery({
    queryKey: ['member', 'featured-images'],
    url: '/admin/featured-images',
  });
}
