import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/layout/ScreenLayout';

import { useAccessRequirement } from './useAccessRequirement';

type Props = { title: string; children: ReactNode };

/** Renders the locked screen in place of `children`. Around a form, a 401 would discard its text. */
export function VerifiedMemberGuard({ title, children }: Props): ReactNode {
  const requirement = useAccessRequirement();
  if (requirement === null) return children;

  return (
    <ScreenLayout eyebrow="For members" title={title}>
      <EmptyState icon="lock-closed-outline" title="For verified members" {...requirement} />
    </ScreenLayout>
  );
}
