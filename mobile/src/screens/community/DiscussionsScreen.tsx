import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function DiscussionsScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="Discussions">
      {null}
    </ScreenLayout>
  );
}
