import type { Post } from '@atiya/core/schemas/post';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { FlatList } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryContent } from '@/components/QueryContent';
import { useNow } from '@/hooks/useNow';
import { ApiError } from '@/services/ApiError';

import { PostCard } from './PostCard';
import { formatReplyCount, getThreadTitle } from './postText';
import { useReplies } from './replyQueries';
import { useThread } from './threadQueries';

type Props = { threadId: string; composer: ReactNode; listRef: Ref<FlatList<Post>> };

export function ThreadView({ threadId, composer, listRef }: Props): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const threadQuery = useThread(threadId);
  const repliesQuery = useReplies(threadId);
  const { data: thread, error } = threadQuery;
  const isRemoved = error instanceof ApiError && error.statusCode === 404;

  if (thread === undefined || isRemoved) {
    return (
      <ScreenLayout eyebrow="Discussions" title="Thread">
        <QueryContent query={threadQuery}>{() => null}</QueryContent>
      </ScreenLayout>
    );
  }

  function leaveThread(): void {
    if (navigation.isFocused()) navigation.goBack();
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
      emptyState={
        thread.replyCount > 0 ? (
          <AppText variant="secondary">Replies from members you blocked are not shown.</AppText>
        ) : (
          <EmptyState
            icon="chatbubble-outline"
            title="No replies yet"
            message={thread.hidden ? undefined : 'Write the first one below.'}
          />
        )
      }
      footer={!thread.hidden && composer}
    >
      <PostCard
        post={thread}
        postType="thread"
        now={now}
        onEdit={() => navigation.navigate('ThreadEditor', { thread })}
        onRemoved={leaveThread}
      />
      {thread.replyCount > 0 && (
        <AppText variant="sectionTitle" role="heading">
          {formatReplyCount(thread.replyCount)}
        </AppText>
      )}
    </ListScreenLayout>
  );
}
