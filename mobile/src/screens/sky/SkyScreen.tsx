import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function SkyScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="Sky">
      {null}
    </ScreenLayout>
  );
}
