import type { ReportedPost, ReportReview } from '@atiya/core/schemas/report';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { usePagedApiQuery } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';

const REPORTED_POSTS_KEY = ['member', 'reportedPosts'] as const;

export function useReportedPosts(): UseInfiniteQueryResult<ReportedPost[]> {
  return usePagedApiQuery({ queryKey: REPORTED_POSTS_KEY, url: '/admin/reported-posts' });
}

export function useReviewReportedPost(reportedPostId: string): ApiMutation<ReportReview> {
  return useApiMutation(
    (review) => memberClient.post(`/admin/reported-posts/${reportedPostId}/review`, review),
    [REPORTED_POSTS_KEY],
  );
}
