import { isVerifiedMember } from '@atiya/core/rules/access';

import { useFirstDefined } from '@/hooks/useFirstDefined';
import { useMember } from '@/state/sessionStore';

/** Returns the id of the verified member who opened a form, also after their session has expired. */
export function useFormOwnerId(): string | undefined {
  const member = useMember();
  return useFirstDefined(isVerifiedMember(member) ? member?.id : undefined);
}
