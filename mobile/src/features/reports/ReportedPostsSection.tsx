import type { ReactElement } from 'react';

import { ReviewQueueSection } from '@/components/ReviewQueueSection';

import { ReportedPostCard } from './ReportedPostCard';
import { useReportedPosts } from './reportQueries';

export function ReportedPostsSection(): ReactElement {
  const query = useReportedPosts();

  return (
    <ReviewQueueSection
      title="Reported posts"
      emptyMessage="No reports are waiting"
      query={query}
      renderItem={(post) => <ReportedPostCard post={post} />}
    />
  );
}
