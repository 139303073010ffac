import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function NightPickerScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="NightPicker">
      {null}
    </ScreenLayout>
  );
}
