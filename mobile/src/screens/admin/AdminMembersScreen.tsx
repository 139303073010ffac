import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function AdminMembersScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="AdminMembers">
      {null}
    </ScreenLayout>
  );
}
