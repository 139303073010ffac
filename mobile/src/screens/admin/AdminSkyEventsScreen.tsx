import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function AdminSkyEventsScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="AdminSkyEvents">
      {null}
    </ScreenLayout>
  );
}
