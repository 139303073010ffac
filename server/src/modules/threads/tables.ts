import type { Generated } from 'kysely';

type PostColumns = {
  id: Generated<string>;
  body: string;
  hidden: Generated<boolean>;
  createdAt: Generated<string>;
  editedAt: string | null;
};

export type DiscussionTables = {
  threads: PostColumns & {
    memberId: string | null;
    title: string;
    replyCount: Generated<number>;
    lastActivityAt: Generated<string>;
  };
  replies: PostColumns & { threadId: string; memberId: string };
  blocks: { memberId: string; blockedMemberId: string; createdAt: Generated<string> };
  postRateWindows: { memberId: string; startedAt: Generated<string>; postCount: Generated<number> };
};
