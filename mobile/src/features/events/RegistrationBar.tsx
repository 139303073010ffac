import { getRegistrationState, hasWaitingListEnded } from '@atiya/core/rules/registration';
import type { SocietyEvent } from '@atiya/core/schemas/event';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { useMember } from '@/state/sessionStore';
import { spacing } from '@/theme/tokens';

import { useAccessRequirement } from '../account/useAccessRequirement';
import { RegistrationButton } from './RegistrationButton';
import { findRegistration, useOwnRegistrations } from './registrationQueries';
import { RegistrationSummary } from './RegistrationSummary';
import { useWaitingListPolling } from './useWaitingListPolling';

type Props = { event: SocietyEvent; now: Date };

export function RegistrationBar({ event, now }: Props): ReactElement {
  const member = useMember();
  const requirement = useAccessRequirement();
  const registration = findRegistration(useOwnRegistrations().data, event.id);
  const state = getRegistrationState(event, now, registration?.status);
  const canJoinWaitingList = state === 'full' && !hasWaitingListEnded(event, now);
  useWaitingListPolling(state === 'waiting');

  return (
    <>
      {member && requirement && (state === 'open' || canJoinWaitingList) && (
        <Notice icon="lock-closed-outline" message={requirement.message} />
      )}
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.summary}>
          <RegistrationSummary
            event={event}
            state={state}
            canJoinWaitingList={canJoinWaitingList}
            waitingPosition={registration?.waitingPosition}
          />
        </View>
        <View style={styles.button}>
          <RegistrationButton
            eventId={event.id}
            state={state}
            canJoinWaitingList={canJoinWaitingList}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  summary: { flex: 1 },
  button: { minWidth: '45%', maxWidth: '58%' },
});
