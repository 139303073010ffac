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
  const period = formatChallengePeriod(challenge, now);

  // The button is behind the text, so `accessory` can share the goal's row without being nested.
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${period}. ${challenge.goal}`}
        onPress={() => navigation.navigate('Challenge', { challengeId: challenge.id })}
        style={StyleSheet.absoluteFill}
      >
        <ChallengeArt challenge={challenge} />
        <LinearGradient
          colors={[colors.transparent, colors.scrim, colors.background]}
          locations={[0.15, 0.65, 1]}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      <View aria-hidden style={styles.text}>
        <AppText variant="eyebrow" color="accentText">
          {period}
        </AppText>
      </View>
      <View style={styles.goalRow}>
        <View aria-hidden style={[styles.text, styles.goal]}>
          <AppText variant="sectionTitle">{challenge.goal}</AppText>
        </View>
        {accessory ? <View>{accessory}</View> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 170, justifyContent: 'flex-end', gap: 0, paddingTop: 72 },
  text: { pointerEvents: 'none' },
  goalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  goal: { flexGrow: 1, flexBasis: 156 },
});
