import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function AdminSpotsScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="AdminSpots">
      {null}
    </ScreenLayout>
  );
}
