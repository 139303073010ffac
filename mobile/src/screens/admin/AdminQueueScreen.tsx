import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { PendingApplicationsSection } from '@/features/applications/PendingApplicationsSection';
import { SkyDataNotices } from '@/features/conditions/SkyDataNotices';
import { PendingPhotosSection } from '@/features/photos/PendingPhotosSection';
import { ReportedPostsSection } from '@/features/reports/ReportedPostsSection';
import { refetchServerQueries } from '@/services/queryClient';

export function AdminQueueScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Waiting for you" title="Admin Queue" onRefresh={refetchServerQueries}>
      <SkyDataNotices />
      <PendingApplicationsSection />
      <PendingPhotosSection />
      <ReportedPostsSection />
    </ScreenLayout>
  );
}
