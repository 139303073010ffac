import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function ForecastEditorScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="ForecastEditor">
      {null}
    </ScreenLayout>
  );
}
