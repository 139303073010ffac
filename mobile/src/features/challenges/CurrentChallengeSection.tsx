import { findCurrentChallenge } from '@atiya/core/rules/challenges';
import type { Challenge } from '@atiya/core/schemas/challenge';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { useNow } from '@/hooks/useNow';
import { sizes } from '@/theme/tokens';

import { SectionFallback } from '../community/SectionFallback';
import { ChallengeCard } from './ChallengeCard';
import { useChallenges, useParticipation } from './challengeQueries';
import { isEntrySubmitted, useChallengeAction } from './useChallengeAction';

type CardProps = { challenge: Challenge; now: Date };

function CurrentChallengeCard({ challenge, now }: CardProps): ReactElement {
  const action = useChallengeAction(challenge, now);
  const entry = useParticipation(challenge.id).data?.entry;
  const accessory = action ? (
    <Button {...action} style={styles.button} />
  ) : (
    entry && isEntrySubmitted(entry) && <Badge label="Submitted" tone="success" />
  );

  return <ChallengeCard challenge={challenge} now={now} accessory={accessory} />;
}

export function CurrentChallengeSection(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const query = useChallenges();
  const challenge = findCurrentChallenge(query.data ?? [], now);
  const openChallenges = (): void => navigation.navigate('Challenges');

  return (
    <>
      <SectionHeader title="Challenges" action={{ label: 'All', onPress: openChallenges }} />
      {challenge ? (
        <CurrentChallengeCard challenge={challenge} now={now} />
      ) : (
        <SectionFallback
          query={query}
          skeleton={<Skeleton cardCount={1} cardHeight={170} />}
          icon="trophy-outline"
          title="One goal in the sky each month"
          emptyMessage="None is set for this month yet"
          onPress={openChallenges}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 72, minHeight: sizes.touchTarget },
});
