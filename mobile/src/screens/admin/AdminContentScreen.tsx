import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function AdminContentScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="AdminContent">
      {null}
    </ScreenLayout>
  );
}
