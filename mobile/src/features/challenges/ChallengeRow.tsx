import type { Challenge } from '@atiya/core/schemas/challenge';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';

import { ChallengeThumbnail } from './ChallengeThumbnail';
import { formatChallengeMonth } from './challengeText';

type Props = { challenge: Challenge };

/** Belongs inside a RowGroup, and opens the challenge. */
export function ChallengeRow({ challenge }: Props): ReactElement {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<ChallengeThumbnail challenge={challenge} />}
      title={`${formatChallengeMonth(challenge.month, 'longMonth')} challenge`}
      subtitle={challenge.goal}
      onPress={() => navigation.navigate('Challenge', { challengeId: challenge.id })}
    />
  );
}
