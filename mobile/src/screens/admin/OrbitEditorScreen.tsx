import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function OrbitEditorScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="OrbitEditor">
      {null}
    </ScreenLayout>
  );
}
