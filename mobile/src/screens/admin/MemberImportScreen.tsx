import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function MemberImportScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="MemberImport">
      {null}
    </ScreenLayout>
  );
}
