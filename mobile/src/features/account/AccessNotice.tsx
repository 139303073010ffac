import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

import { useAccessRequirement } from './useAccessRequirement';

/** Says why the user fails the access test, and offers the next step. */
export function AccessNotice(): ReactElement | null {
  const requirement = useAccessRequirement();
  if (requirement === null) return null;

  return (
    <>
      <Notice tone="accent" icon="lock-closed-outline" message={requirement.message} />
      {requirement.action && <Button {...requirement.action} />}
    </>
  );
}
