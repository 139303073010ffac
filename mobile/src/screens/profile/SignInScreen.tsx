import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { JoinSection } from '@/features/account/JoinSection';
import { SignInCard } from '@/features/account/SignInCard';
import { useCloseAuthScreens } from '@/features/account/useCloseAuthScreens';

export function SignInScreen(): ReactElement {
  const closeAuthScreens = useCloseAuthScreens();

  return (
    <ScreenLayout eyebrow="For members" title="Sign in" subtitle="Then carry on where you were.">
      <SignInCard onSignedIn={closeAuthScreens} />
      <JoinSection />
    </ScreenLayout>
  );
}
