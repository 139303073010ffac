import type { RegistrationState } from '@atiya/core/rules/registration';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { NEEDS_INTERNET_MESSAGE } from '@/services/ApiError';
import { useMember } from '@/state/sessionStore';

import { useAccessRequirement } from '../account/useAccessRequirement';
import { useRegistrationActions } from './useRegistrationActions';

type Props = { eventId: string; state: RegistrationState; canJoinWaitingList: boolean };

export function RegistrationButton({
  eventId,
  state,
  canJoinWaitingList,
}: Props): ReactElement | null {
  const isOnline = useIsOnline();
  const isGuest = useMember() === null;
  const requirement = useAccessRequirement();
  const actions = useRegistrationActions(eventId);

  if (state === 'cancelled') return <Button label="Cancelled" isDisabled />;
  if (state === 'ended' || state === 'closed') return <Button label="Closed" isDisabled />;
  if (state === 'full' && !canJoinWaitingList) return <Button label="Full" isDisabled />;
  if (!isOnline) return <Button label={NEEDS_INTERNET_MESSAGE} isDisabled />;
  if (requirement !== null && !isGuest) {
    return requirement.action ? <Button {...requirement.action} /> : null;
  }

  const buttonProps = {
    open: { label: 'Register', onPress: actions.registerForEvent },
    full: { label: 'Join waiting list', onPress: actions.joinWaitingList },
    registered: { label: 'Cancel', variant: 'outlined', onPress: actions.confirmCancellation },
    waiting: { label: 'Leave the list', variant: 'outlined', onPress: actions.confirmLeavingList },
  } as const;

  return (
    <Button
      {...buttonProps[state]}
      onPress={isGuest ? requirement?.action?.onPress : buttonProps[state].onPress}
      isLoading={actions.isPending}
    />
  );
}
