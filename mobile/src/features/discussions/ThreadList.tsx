import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { useNow } from '@/hooks/useNow';

import { ThreadCard } from './ThreadCard';
import { useThreads } from './threadQueries';

export function ThreadList(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const query = useThreads();

  return (
    <ListScreenLayout
      eyebrow="For members"
      title="Discussions"
      query={query}
      items={query.data}
      renderItem={(thread) => <ThreadCard thread={thread} now={now} />}
      skeleton={<Skeleton cardCount={4} cardHeight={130} />}
      emptyState={
        <EmptyState
          icon="chatbubbles-outline"
          title="No threads yet"
          message="Ask a question, share what you saw or plan a night out."
        />
      }
      headerAction={
        <IconButton
          icon="person-remove-outline"
          label="Blocked members"
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      }
      footer={
        <Button label="New thread" icon="add" onPress={() => navigation.navigate('ThreadEditor')} />
      }
    />
  );
}
