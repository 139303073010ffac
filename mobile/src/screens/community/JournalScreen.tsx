import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function JournalScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="Journal">
      {null}
    </ScreenLayout>
  );
}
