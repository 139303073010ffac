import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function AdminEventsScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="AdminEvents">
      {null}
    </ScreenLayout>
  );
}
