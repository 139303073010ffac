import { isAdmin } from '@atiya/core/rules/access';
import { isChallengeOpen } from '@atiya/core/rules/challenges';
import type { Challenge } from '@atiya/core/schemas/challenge';
import { formatInstant, getSocietyZoneSuffix } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { StatRow } from '@/components/StatRow';
import { useNow } from '@/hooks/useNow';
import { refetchServerQueries } from '@/services/queryClient';
import { useMember } from '@/state/sessionStore';

import { ChallengeArt } from './ChallengeArt';
import { ChallengeEntryRow } from './ChallengeEntryRow';
import { useChallengeEntries, useParticipation } from './challengeQueries';
import { formatChallengePeriod } from './challengeText';
import { OwnEntrySection } from './OwnEntrySection';
import { useChallengeAction } from './useChallengeAction';

type Props = { challenge: Challenge };

export function ChallengeDetail({ challenge }: Props): ReactElement {
  const { id, goal, description, deadline, imageId, imageCredit } = challenge;
  const now = useNow();
  const entriesQuery = useChallengeEntries(id);
  const ownEntry = useParticipation(id).data?.entry;
  const action = useChallengeAction(challenge, now);
  const listTitle = isAdmin(useMember()) ? 'Entries' : 'Photo entries';
  const stats = [
    {
      label: 'Deadline',
      value: formatInstant(deadline, 'dateTime', 'society') + getSocietyZoneSuffix(deadline),
    },
    { label: 'Joined', value: String(challenge.participantCount) },
    { label: 'Entries', value: String(challenge.entryCount) },
  ];

  return (
    <ListScreenLayout
      eyebrow={formatChallengePeriod(challenge, now)}
      title={goal}
      query={{ ...entriesQuery, refetch: refetchServerQueries }}
      items={entriesQuery.data}
      isGrouped
      renderItem={(entry) => <ChallengeEntryRow entry={entry} />}
      emptyState={
        <Notice
          icon="images-outline"
          message={`${listTitle} appear here once members submit them`}
        />
      }
      footer={action && <Button {...action} />}
    >
      <View style={styles.figure}>
        <Card style={styles.art}>
          <ChallengeArt challenge={challenge} />
        </Card>
        {imageId !== null && imageCredit !== '' && (
          <AppText variant="caption">{`Image: ${imageCredit}`}</AppText>
        )}
      </View>
      {description ? <AppText>{description}</AppText> : null}
      <Card>
        <StatRow stats={stats} />
      </Card>
      {ownEntry && <OwnEntrySection entry={ownEntry} isOpen={isChallengeOpen(challenge, now)} />}
      <SectionHeader title={listTitle} />
    </ListScreenLayout>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 6 },
  art: { aspectRatio: 2 },
});
