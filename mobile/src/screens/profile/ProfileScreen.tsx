import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function ProfileScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="Profile">
      {null}
    </ScreenLayout>
  );
}
