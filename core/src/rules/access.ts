import type { Member } from '../schemas/member';

type AccessFields = Pick<Member, 'status' | 'emailVerified' | 'role'>;

/** Only `verified` passes the access test; each other state names the reason that it fails. */
export type AccessState = 'guest' | 'applicant' | 'suspended' | 'unverified' | 'verified';

export function getAccessState(member: AccessFields | null): AccessState {
  if (member === null) return 'guest';
  if (member.status !== 'approved') return member.status;
  return member.emailVerified ? 'verified' : 'unverified';
}

export function isVerifiedMember(member: AccessFields | null): boolean {
  return getAccessState(member) === 'verified';
}

export function isAdmin(member: AccessFields | null): boolean {
  return isVerifiedMember(member) && member?.role === 'admin';
}
