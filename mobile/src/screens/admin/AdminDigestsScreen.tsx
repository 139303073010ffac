import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function AdminDigestsScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="AdminDigests">
      {null}
    </ScreenLayout>
  );
}
