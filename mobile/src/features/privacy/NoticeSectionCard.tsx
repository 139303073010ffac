import type { NoticeSection } from '@atiya/core/privacy/privacyNotice';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { spacing } from '@/theme/tokens';

type Props = NoticeSection & { icon: IconName };

export function NoticeSectionCard({ icon, title, paragraphs }: Props): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <AppText variant="cardTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  title: { flex: 1 },
});
