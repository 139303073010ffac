import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function HomeScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="Home">
      {null}
    </ScreenLayout>
  );
}
