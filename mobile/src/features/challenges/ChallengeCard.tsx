import type { Challenge } from '@atiya/core/schemas/challenge';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { colors, spacing } from '@/theme/tokens';

import { ChallengeArt } from './ChallengeArt';
import { formatChallengePeriod } from './challengeText';

type Props = { challenge: Challenge; now: Date; accessory?: ReactNode };

export function ChallengeCard({ challenge, now, accessory }: Props): ReactElement {
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <ChallengeArt challenge={challenge} />
      <LinearGradient
        colors={[colors.transparent, colors.scrim, colors.background]}
        locations={[0.15, 0.65, 1]}
        style={StyleSheet.absoluteFill}
      />
      <Touchable
        onPress={() => navigation.navigate('Challenge', { challengeId: challenge.id })}
        style={styles.summary}
      >
        <AppText variant="eyebrow" color="accentText">
          {formatChallengePeriod(challenge, now)}
        </AppText>
        <AppText variant="sectionTitle">{challenge.goal}</AppText>
      </Touchable>
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 170, flexDirection: 'row', gap: 0, padding: 0 },
  summary: { flex: 1, justifyContent: 'flex-end', padding: spacing.card, paddingTop: 72 },
  accessory: { alignSelf: 'flex-end', marginRight: spacing.card, marginBottom: spacing.screen },
});
