import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function TelescopeHelperScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="TelescopeHelper">
      {null}
    </ScreenLayout>
  );
}
