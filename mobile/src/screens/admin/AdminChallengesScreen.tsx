import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function AdminChallengesScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="AdminChallenges">
      {null}
    </ScreenLayout>
  );
}
