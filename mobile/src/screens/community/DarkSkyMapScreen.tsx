import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function DarkSkyMapScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="DarkSkyMap">
      {null}
    </ScreenLayout>
  );
}
