import type { Application } from '@atiya/core/schemas/application';
import type { Member } from '@atiya/core/schemas/member';
import type { Generated } from 'kysely';

export type CodePurpose = 'verification' | 'reset';

/** A password attempt, or a code that was sent. */
export type RateLimitKind = 'password' | CodePurpose;

type MemberTable = {
  id: Generated<string>;
  email: string;
  name: string;
  membershipNo: string | null;
  status: Generated<Member['status']>;
  emailVerified: Generated<boolean>;
  role: Generated<Member['role']>;
  joinedAt: string;
  termsVersion: string | null;
  termsAcceptedAt: string | null;
};

type ApplicationTable = {
  id: Generated<string>;
  email: string;
  name: string;
  status: Generated<Application['status']>;
  membershipNo: string | null;
  isSuspended: Generated<boolean>;
  hasAccount: Generated<boolean>;
  createdAt: Generated<string>;
  decidedBy: string | null;
  decidedAt: string | null;
};

export type AccountTables = {
  members: MemberTable;
  memberDirectory: MemberTable;
  memberNames: { id: string; name: string };
  sessions: { tokenHash: string; memberId: string; renewedAt: string };
  passwords: { memberId: string; passwordHash: string };
  emailCodes: {
    memberId: string;
    purpose: CodePurpose;
    codeHash: string;
    expiresAt: string;
    attemptCount: number;
  };
  rateLimitEntries: {
    id: Generated<number>;
    emailHash: string;
    kind: RateLimitKind;
    createdAt: string;
  };
  applications: ApplicationTable;
  applicationDirectory: ApplicationTable;
};
