import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function ObjectSearchScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="ObjectSearch">
      {null}
    </ScreenLayout>
  );
}
