import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { ChallengeCard } from '@/features/challenges/ChallengeCard';
import { useChallenges } from '@/features/challenges/challengeQueries';
import { useNow } from '@/hooks/useNow';

export function ChallengesScreen(): ReactElement {
  const now = useNow();
  const query = useChallenges();

  return (
    <ListScreenLayout
      eyebrow="One goal each month"
      title="Challenges"
      subtitle="Join, observe, then submit a photo or a journal entry."
      query={query}
      items={query.data}
      renderItem={(challenge) => <ChallengeCard challenge={challenge} now={now} />}
      skeleton={<Skeleton cardHeight={170} />}
      emptyState={
        <EmptyState
          icon="trophy-outline"
          title="No challenges yet"
          message="The society’s first challenge will appear here."
        />
      }
    />
  );
}
