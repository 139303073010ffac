import type { Member } from '@atiya/core/schemas/member';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Logo } from '@/components/Logo';
import { StatRow } from '@/components/StatRow';
import { colors, radii } from '@/theme/tokens';

import { createMemberStats } from './memberText';
import { StarTrails } from './StarTrails';

type Props = { member: Member };

export function MembershipCard({ member }: Props): ReactElement {
  return (
    <Card isEmphasized style={styles.card}>
      <LinearGradient
        colors={[colors.cardRaised, colors.cardEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <StarTrails />
      <View style={styles.header}>
        <Logo size={30} />
        <View style={styles.badgeBackground}>
          {member.emailVerified ? (
            <Badge label="Email verified" tone="success" />
          ) : (
            <Badge label="Email not verified" tone="accent" />
          )}
        </View>
      </View>
      <AppText variant="screenTitle" style={styles.name}>
        {member.name}
      </AppText>
      <StatRow stats={createMemberStats(member)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 24, padding: 20 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // A badge is translucent, and the trails would show through its text.
  badgeBackground: { flexShrink: 1, borderRadius: radii.tile, backgroundColor: colors.cardEnd },
  name: { fontSize: 27, lineHeight: 36 },
});
