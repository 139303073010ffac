import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { colors, radii, spacing } from '@/theme/tokens';

import { PostMenu, type PostMenuProps } from './PostMenu';
import { formatPostTime } from './postText';

type Props = PostMenuProps & { now: Date };

export function PostCard({ now, ...menuProps }: Props): ReactElement {
  const { memberId, authorName, body, hidden, createdAt, editedAt } = menuProps.post;

  if (memberId === null || authorName === null) {
    return <Notice icon="trash-outline" message="This post was deleted. Its replies remain." />;
  }
  const [initial] = authorName.toUpperCase();

  return (
    <Card isEmphasized={menuProps.postType === 'thread'} style={styles.card}>
      <ListRow
        title={authorName}
        subtitle={`${formatPostTime(createdAt, now)}${editedAt ? ' · edited' : ''}`}
        leading={
          <View aria-hidden style={styles.avatar}>
            <AppText variant="cardTitle" color="accentText" maxFontSizeMultiplier={1}>
              {initial}
            </AppText>
          </View>
        }
        trailing={<PostMenu {...menuProps} authorId={memberId} />}
      />
      <View style={styles.content}>
        {hidden && (
          <Notice
            tone="error"
            icon="eye-off-outline"
            message="Reported, and hidden from other members until an admin reviews it."
          />
        )}
        <AppText selectable>{body}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0 },
  content: { gap: spacing.medium },
  avatar: {
    width: 38,
    height: 38,
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
