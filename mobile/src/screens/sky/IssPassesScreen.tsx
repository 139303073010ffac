import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function IssPassesScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="IssPasses">
      {null}
    </ScreenLayout>
  );
}
