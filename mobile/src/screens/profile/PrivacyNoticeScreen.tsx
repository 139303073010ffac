import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';

export function PrivacyNoticeScreen(): ReactElement {
  return (
    <ScreenLayout eyebrow="Atiya" title="PrivacyNotice">
      {null}
    </ScreenLayout>
  );
}
