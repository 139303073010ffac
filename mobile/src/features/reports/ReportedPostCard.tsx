import type { ReportedPost, ReportReview } from '@atiya/core/schemas/report';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RemoteImage } from '@/components/RemoteImage';
import { TextButton } from '@/components/TextButton';
import { refetchServerQueries } from '@/services/queryClient';
import { requestConfirmation } from '@/state/confirmationStore';
import { showToast } from '@/state/toastStore';
import { radii, spacing } from '@/theme/tokens';
import { formatCount } from '@/utils/formatCount';

import { useReviewReportedPost } from './reportQueries';

const TARGET_TYPE_NAMES = { thread: 'Thread', reply: 'Reply', photo: 'Photo' } as const;

type Props = { post: ReportedPost };

export function ReportedPostCard({ post }: Props): ReactElement {
  const navigation = useNavigation();
  const mutation = useReviewReportedPost(post.id);
  const { targetType, threadId, hidden } = post;
  const typeName = TARGET_TYPE_NAMES[targetType];

  function reviewPost(decision: ReportReview['decision'], successMessage: string): void {
    mutation.run({ decision }, () => {
      showToast(successMessage);
      void refetchServerQueries();
    });
  }

  function confirmRemoval(): void {
    requestConfirmation({
      title: `Remove this ${targetType}?`,
      message: 'It is deleted for everyone, its author included. This cannot be undone.',
      confirmLabel: 'Remove',
      onConfirm: () => reviewPost('remove', `${typeName} removed`),
    });
  }

  return (
    <Card>
      <View style={[styles.row, styles.header]}>
        <AppText
          variant="secondary"
          style={styles.byline}
        >{`${typeName} by ${post.authorName}`}</AppText>
        <Badge
          label={`${formatCount(post.openReportCount, 'report')}${hidden ? ' · hidden' : ''}`}
          tone={hidden ? 'error' : 'accent'}
        />
      </View>
      {post.imageUrl !== null && (
        <RemoteImage
          isPrivate
          path={post.imageUrl}
          accessible
          accessibilityLabel="The reported photo"
          contentFit="contain"
          style={styles.photo}
        />
      )}
      {post.title !== null && <AppText variant="cardTitle">{post.title}</AppText>}
      {post.body !== null && <AppText>{post.body}</AppText>}
      {threadId !== null && (
        <View style={styles.link}>
          <TextButton
            label="Open thread"
            onPress={() => navigation.navigate('Thread', { threadId })}
          />
        </View>
      )}
      <View style={styles.row}>
        <Button
          label={hidden ? 'Restore' : 'Keep'}
          variant="outlined"
          style={styles.restoreButton}
          isDisabled={mutation.isPending}
          onPress={() => reviewPost('restore', `${typeName} ${hidden ? 'restored' : 'kept'}`)}
        />
        <Button
          label="Remove"
          variant="destructive"
          isDisabled={mutation.isPending}
          onPress={confirmRemoval}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  link: { alignItems: 'flex-start', marginVertical: -spacing.small },
  header: { flexWrap: 'wrap' },
  byline: { flexGrow: 1, flexBasis: 160, minWidth: 0 },
  restoreButton: { flex: 1 },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.tile },
});
