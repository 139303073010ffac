import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function VerifyEmailScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="VerifyEmail">
      {null}
    </ScreenLayout>
  );
}
