import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function EventsScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="Events">
      {null}
    </ScreenLayout>
  );
}
