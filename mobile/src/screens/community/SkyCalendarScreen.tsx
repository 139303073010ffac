import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function SkyCalendarScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="SkyCalendar">
      {null}
    </ScreenLayout>
  );
}
