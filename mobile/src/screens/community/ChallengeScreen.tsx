import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryContent } from '@/components/QueryContent';
import { ChallengeDetail } from '@/features/challenges/ChallengeDetail';
import { useChallenge } from '@/features/challenges/challengeQueries';

type Props = StaticScreenProps<{ challengeId: string }>;

export function ChallengeScreen({ route }: Props): ReactElement {
  const query = useChallenge(route.params.challengeId);

  if (query.data !== undefined) return <ChallengeDetail challenge={query.data} />;
  return (
    <ScreenLayout eyebrow="Community" title="Challenge">
      <QueryContent query={query}>{() => null}</QueryContent>
    </ScreenLayout>
  );
}
