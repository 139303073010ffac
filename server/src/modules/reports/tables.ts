import type { ReportedPost, ReportTarget } from '@atiya/core/schemas/report';
import type { Generated } from 'kysely';

export type ReportTables = {
  reports: ReportTarget & {
    id: Generated<string>;
    reporterId: string;
    createdAt: Generated<string>;
  };
  reportedPosts: ReportTarget & Pick<ReportedPost, 'id' | 'openReportCount' | 'reportedAt'>;
  reportTargets: ReportTarget &
    Pick<ReportedPost, 'threadId' | 'title' | 'body' | 'hidden'> & { memberId: string };
};
