import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function GalleryScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="Gallery">
      {null}
    </ScreenLayout>
  );
}
