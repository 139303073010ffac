import type { Member } from '@atiya/core/schemas/member';
import { formatInstant } from '@atiya/core/time/formatting';

import type { Stat } from '@/components/StatRow';

const MEMBER_STATUS_NAMES: Record<Member['status'], string> = {
  applicant: 'Applicant',
  approved: 'Approved',
  suspended: 'Suspended',
};

export function createMemberStats({ membershipNo, status, joinedAt }: Member): Stat[] {
  return [
    { label: 'Member no.', value: membershipNo ?? 'None' },
    { label: 'Status', value: MEMBER_STATUS_NAMES[status] },
    { label: 'Joined', value: formatInstant(joinedAt, 'date', 'society') },
  ];
}

export function describeAccountDeletion({ emailVerified }: Member): string {
  return emailVerified
    ? 'This removes the membership with its registrations, photos, posts and journal. It cannot be undone, and joining again takes a new application.'
    : 'This removes the login. The approved application stays, so the address can sign up again.';
}
