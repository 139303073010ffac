import { isVerifiedMember } from '@atiya/core/rules/access';
import type { ContentItem } from '@atiya/core/schemas/content';
import { useMemo } from 'react';

import type { QueryState } from '@/components/QueryContent';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMember } from '@/state/sessionStore';

type ArticlesQuery = QueryState<ContentItem[]> & {
  /** True when the members-only articles failed to load and none are cached. */
  isIncomplete: boolean;
};

/** Every article that the user may read, by ascending position. */
export function useArticles(): ArticlesQuery {
  const isVerified = isVerifiedMember(useMember());
  const publicQuery = useApiQuery<ContentItem[]>({
    queryKey: ['public', 'content'],
    url: '/content',
    isPersisted: true,
  });
  const memberQuery = useApiQuery<ContentItem[]>({
    queryKey: ['member', 'content'],
    url: '/content/members-only',
    isPersisted: true,
    isEnabled: isVerified,
  });
  const publicArticles = publicQuery.data;
  const memberArticles = isVerified ? memberQuery.data : undefined;

  const data = useMemo(() => {
    if (publicArticles === undefined) return undefined;
    // An article whose `public` flag changed is in both lists until the second one is refetched.
    const articlesById = new Map(
      [...publicArticles, ...(memberArticles ?? [])].map((article) => [article.id, article]),
    );
    return [...articlesById.values()].sort((first, second) => first.position - second.position);
  }, [publicArticles, memberArticles]);

  return {
    data,
    error: publicQuery.error,
    fetchStatus: publicQuery.fetchStatus,
    isIncomplete: isVerified && memberQuery.isLoadingError,
    refetch: () => Promise.all([publicQuery.refetch(), isVerified && memberQuery.refetch()]),
  };
}
