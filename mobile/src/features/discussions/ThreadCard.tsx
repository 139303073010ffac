import type { ThreadSummary } from '@atiya/core/schemas/thread';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { spacing } from '@/theme/tokens';

import { formatPostTime, formatReplyCount, getThreadTitle } from './postText';

type Props = { thread: ThreadSummary; now: Date };

export function ThreadCard({ thread, now }: Props): ReactElement {
  const navigation = useNavigation();
  const { authorName, replyCount } = thread;
  const activityTime = formatPostTime(thread.lastActivityAt, now);

  return (
    <Card onPress={() => navigation.navigate('Thread', { threadId: thread.id })}>
      <View style={styles.text}>
        <AppText
          variant="cardTitle"
          color={authorName === null ? 'secondaryText' : 'text'}
          numberOfLines={3}
        >
          {getThreadTitle(thread)}
        </AppText>
        {thread.excerpt !== '' && (
          <AppText variant="secondary" color="bodyText" numberOfLines={2}>
            {thread.excerpt.replace(/\s+/g, ' ')}
          </AppText>
        )}
      </View>
      <View style={styles.footer}>
        <AppText variant="caption" style={styles.byline}>
          {authorName === null ? activityTime : `${authorName} · ${activityTime}`}
        </AppText>
        {thread.hidden ? (
          <Badge label="Under review" tone="error" />
        ) : (
          <Badge
            label={formatReplyCount(replyCount)}
            tone={replyCount > 0 ? 'accent' : 'neutral'}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.tiny },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  byline: { flexGrow: 1, flexBasis: 140, minWidth: 0 },
});
