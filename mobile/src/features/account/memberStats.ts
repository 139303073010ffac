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
