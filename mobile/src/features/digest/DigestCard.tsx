import type { Digest } from '@atiya/core/schemas/digest';
import { formatCalendarDate } from '@atiya/core/time/formatting';
import { toWallClock } from '@atiya/core/time/timeZone';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TextButton } from '@/components/TextButton';
import { CaptionedImage } from '@/features/images/CaptionedImage';
import { spacing } from '@/theme/tokens';

const MAX_UNCOLLAPSED_LENGTH = 360;
const COLLAPSED_LINE_COUNT = 5;

type Props = { digest: Digest; now: Date };

export function DigestCard({ digest, now }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = digest.body.length > MAX_UNCOLLAPSED_LENGTH;
  const isCurrentYear = digest.date.startsWith(String(toWallClock(now, 'society').getFullYear()));
  const date = formatCalendarDate(digest.date, isCurrentYear ? 'dayMonth' : 'date');

  return (
    <Card isEmphasized style={styles.card}>
      <AppText variant="eyebrow">{`Society digest · ${date}`}</AppText>
      <AppText variant="sectionTitle" role="heading">
        {digest.title}
      </AppText>
      {digest.imageId !== null && (
        <CaptionedImage imageId={digest.imageId} credit={digest.imageCredit} />
      )}
      <AppText numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {digest.body}
      </AppText>
      {isCollapsible && (
        <TextButton
          label={isExpanded ? 'Show less' : 'Read more'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small },
});
