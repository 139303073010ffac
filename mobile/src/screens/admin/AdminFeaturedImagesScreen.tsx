import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function AdminFeaturedImagesScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="AdminFeaturedImages">
      {null}
    </ScreenLayout>
  );
}
