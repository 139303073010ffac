import { getCalendarMonth } from '@atiya/core/time/calendarMonth';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { ListRow } from '@/components/ListRow';
import { useAdminChallenges } from '@/features/challenges/challengeQueries';
import { formatChallengeMonth } from '@/features/challenges/challengeText';
import { ChallengeThumbnail } from '@/features/challenges/ChallengeThumbnail';
import { useNow } from '@/hooks/useNow';
import { formatCount } from '@/utils/formatCount';

export function AdminChallengesScreen(): ReactElement {
  const navigation = useNavigation();
  const currentMonth = getCalendarMonth(useNow(), 'society');
  const query = useAdminChallenges();

  return (
    <ListScreenLayout
      eyebrow="Admin"
      title="Challenges"
      query={query}
      items={query.data}
      isGrouped
      renderItem={(challenge) => {
        const { goal, month, entryCount } = challenge;
        const status =
          month > currentMonth ? 'Scheduled' : formatCount(entryCount, 'entry', 'entries');
        return (
          <ListRow
            leading={<ChallengeThumbnail challenge={challenge} />}
            title={goal}
            subtitle={`${formatChallengeMonth(month, 'monthYear')} · ${status}`}
            onPress={() => navigation.navigate('ChallengeEditor', { challenge })}
          />
        );
      }}
      emptyState={
        <EmptyState
          icon="trophy-outline"
          title="No challenges yet"
          message="Set one goal for each month. You can write them ahead."
        />
      }
      footer={
        <Button
          label="New challenge"
          icon="add"
          onPress={() => navigation.navigate('ChallengeEditor')}
        />
      }
    />
  );
}
