import type { Member } from '@atiya/core/schemas/member';

/** Returns "No. 0142 · member@example.org", without the parts that are missing. */
export function formatContactLine({
  membershipNo,
  email,
}: Pick<Member, 'membershipNo' | 'email'>): string {
  return [membershipNo && `No. ${membershipNo}`, email].filter(Boolean).join(' · ');
}
