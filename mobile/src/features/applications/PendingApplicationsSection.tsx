import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';

import { useApplications } from './applicationQueries';
import { PendingApplicationCard } from './PendingApplicationCard';

export function PendingApplicationsSection(): ReactElement {
  const query = useApplications('pending');

  return (
    <>
      <SectionHeader title="Applications" />
      <QueryContent query={query} skeleton={<Skeleton cardCount={1} cardHeight={160} />}>
        {(applications) =>
          applications.length === 0 ? (
            <Notice icon="checkmark-circle-outline" message="No applications are waiting" />
          ) : (
            applications.map((application) => (
              <PendingApplicationCard key={application.id} application={application} />
            ))
          )
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          label="Show more applications"
          variant="plain"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
