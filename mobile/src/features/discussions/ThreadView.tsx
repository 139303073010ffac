import type { Thread } from '@atiya/core/schemas/thread';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryContent } from '@/components/QueryContent';
import { useGoBack } from '@/hooks/useGoBack';
import { useNow } from '@/hooks/useNow';
import { isNotFoundError } from '@/services/ApiError';

import { PostCard } from './PostCard';
import { formatReplyCount, getThreadTitle } from './postText';
import { type ReplyRange, useReplies } from './replyQueries';
import { useThread } from './threadQueries';
import type { ReplyListProps } from './useReplyList';

type Props = ReplyListProps & { composer: ReactNode };

function renderEmptyState({ replyCount, hidden }: Thread, { startsAt }: ReplyRange): ReactElement {
  if (replyCount === 0) {
    const message = hidden ? undefined : 'Write the first one below.';
    return <EmptyState icon="chatbubble-outline" title="No replies yet" message={message} />;
  }
  return (
    <AppText variant="secondary">
      {startsAt ? 'No later replies.' : 'Replies from members you blocked are not shown.'}
    </AppText>
  );
}

export function ThreadView({ range, listRef, onShowEarlier, composer }: Props): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const now = useNow();
  const threadQuery = useThread(range.threadId);
  const repliesQuery = useReplies(range);
  const { data: thread, error } = threadQuery;

  if (thread === undefined || isNotFoundError(error)) {
    return (
      <ScreenLayout eyebrow="Discussions" title="Thread">
        <QueryContent query={threadQuery}>{() => null}</QueryContent>
      </ScreenLayout>
    );
  }

  return (
    <ListScreenLayout
      eyebrow="Discussions"
      title={getThreadTitle(thread)}
      listRef={listRef}
      query={{
        ...repliesQuery,
        refetch: () => Promise.all([threadQuery.refetch(), repliesQuery.refetch()]),
      }}
      items={repliesQuery.data}
      renderItem={(reply) => (
        <PostCard
          post={reply}
          postType="reply"
          now={now}
          onEdit={() => navigation.navigate('ReplyEditor', { reply })}
        />
      )}
      emptyState={renderEmptyState(thread, range)}
      footer={!thread.hidden && composer}
    >
      <PostCard
        post={thread}
        postType="thread"
        now={now}
        onEdit={() => navigation.navigate('ThreadEditor', { thread })}
        onRemoved={goBack}
      />
      {thread.replyCount > 0 && (
        <AppText variant="sectionTitle" role="heading">
          {formatReplyCount(thread.replyCount)}
        </AppText>
      )}
      {range.startsAt !== undefined && (
        <Button label="Show earlier replies" variant="outlined" onPress={onShowEarlier} />
      )}
    </ListScreenLayout>
  );
}
