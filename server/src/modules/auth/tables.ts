import type { Member } from '@atiya/core/schemas/member';
import type { Generated } from 'kysely';

export type AccountTables = {
  members: {
    id: Generated<string>;
    email: string;
    name: string;
    membershipNo: string | null;
    status: Generated<Member['status']>;
    emailVerified: Generated<boolean>;
    role: Generated<Member['role']>;
    joinedAt: string;
  };
  sessions: { tokenHash: string; memberId: string; createdAt: string };
};
