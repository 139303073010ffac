import { isVerifiedMember } from '@atiya/core/rules/access';
import type { Member, MemberChange } from '@atiya/core/schemas/member';

export type MemberAction = {
  label: string;
  consequence: string;
  successMessage: string;
  isDestructive: boolean;
  change: MemberChange;
};

const PROMOTE_ACTION: MemberAction = {
  label: 'Make admin',
  consequence: 'Admins see every member’s email, decide applications, publish and moderate.',
  successMessage: 'Admin rights given',
  isDestructive: false,
  change: { role: 'admin' },
};

const DEMOTE_ACTION: MemberAction = {
  label: 'Remove admin rights',
  consequence: 'They stay a member, without the admin tools.',
  successMessage: 'Admin rights removed',
  isDestructive: true,
  change: { role: 'member' },
};

const SUSPEND_ACTION: MemberAction = {
  label: 'Suspend',
  consequence:
    'They lose their seats at coming events, and cannot register, post or use the journal until restored.',
  successMessage: 'Membership suspended',
  isDestructive: true,
  change: { status: 'suspended' },
};

const RESTORE_ACTION: MemberAction = {
  label: 'Restore',
  consequence: 'They can take part again. Seats that they lost are not given back.',
  successMessage: 'Membership restored',
  isDestructive: false,
  change: { status: 'approved' },
};

export function listMemberActions(member: Member): MemberAction[] {
  const statusAction = member.status === 'approved' ? SUSPEND_ACTION : RESTORE_ACTION;
  if (member.role === 'admin') return [DEMOTE_ACTION, statusAction];
  return isVerifiedMember(member) ? [PROMOTE_ACTION, statusAction] : [statusAction];
}
