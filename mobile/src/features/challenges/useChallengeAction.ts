import { isChallengeOpen } from '@atiya/core/rules/challenges';
import type { Challenge, ChallengeEntry } from '@atiya/core/schemas/challenge';
import { useNavigation } from '@react-navigation/native';

import type { LabelledAction } from '@/components/TextButton';
import { showToast } from '@/state/toastStore';

import { useAccessRequirement } from '../account/useAccessRequirement';
import { useJoinChallenge, useParticipation } from './challengeQueries';

type ChallengeAction = LabelledAction & { isLoading?: boolean };

export function isEntrySubmitted({ photo, journalEntry }: ChallengeEntry): boolean {
  return photo !== null || journalEntry !== null;
}

/** Returns the user's next step, Join or Submit, or null once they have submitted or it has closed. */
export function useChallengeAction(challenge: Challenge, now: Date): ChallengeAction | null {
  const navigation = useNavigation();
  const requirement = useAccessRequirement();
  const participation = useParticipation(challenge.id);
  const joinMutation = useJoinChallenge(challenge.id);
  const entry = requirement === null ? participation.data?.entry : null;

  function joinChallenge(): void {
    if (requirement !== null) return showToast(requirement.message, requirement.action);
    joinMutation.run(undefined, () => showToast('You joined the challenge'));
  }

  if (!isChallengeOpen(challenge, now)) return null;
  if (!entry) {
    return {
      label: 'Join',
      onPress: joinChallenge,
      isLoading: joinMutation.isPending || participation.isLoading,
    };
  }
  if (isEntrySubmitted(entry)) return null;
  return {
    label: 'Submit',
    onPress: () => navigation.navigate('ChallengeSubmission', { challengeId: challenge.id }),
  };
}
