import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function AdminQueueScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="AdminQueue">
      {null}
    </ScreenLayout>
  );
}
