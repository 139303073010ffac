import type { Member, Session } from '@atiya/core/schemas/member';
import { create } from 'zustand';

type SessionState = {
  session: Session | null;
  /** True when a 401, and not the member, ended the last session. */
  isExpired: boolean;
};

export const useSessionStore = create<SessionState>(() => ({ session: null, isExpired: false }));

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session, isExpired: false });
}

export function expireSession(): void {
  useSessionStore.setState({ session: null, isExpired: true });
}

/** Returns the signed-in member, or null for a guest. */
export function useMember(): Member | null {
  return useSessionStore((state) => state.session?.member ?? null);
}
