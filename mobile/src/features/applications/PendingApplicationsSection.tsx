import type { ReactElement } from 'react';

import { ReviewQueueSection } from '@/components/ReviewQueueSection';

import { useApplications } from './applicationQueries';
import { PendingApplicationCard } from './PendingApplicationCard';

export function PendingApplicationsSection(): ReactElement {
  const query = useApplications('pending');

  return (
    <ReviewQueueSection
      title="Applications"
      emptyMessage="No applications are waiting"
      query={query}
      renderItem={(application) => <PendingApplicationCard application={application} />}
    />
  );
}
