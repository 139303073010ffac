import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';

import { ReportedPostCard } from './ReportedPostCard';
import { useReportedPosts } from './reportQueries';

export function ReportedPostsSection(): ReactElement {
  const query = useReportedPosts();

  return (
    <>
      <SectionHeader title="Reported posts" />
      <QueryContent query={query} skeleton={<Skeleton cardCount={1} />}>
        {(posts) =>
          posts.length === 0 ? (
            <Notice icon="checkmark-circle-outline" message="No reports to review" />
          ) : (
            posts.map((post) => <ReportedPostCard key={post.id} post={post} />)
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          label="Show more reports"
          variant="plain"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
