import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function ChallengesScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="Challenges">
      {null}
    </ScreenLayout>
  );
}
