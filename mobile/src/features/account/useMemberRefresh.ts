import type { Member } from '@atiya/core/schemas/member';
import { useEffect } from 'react';

import { useApiQuery } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';
import { ApiError } from '@/services/ApiError';
import { queryClient } from '@/services/queryClient';
import { setSession, useSessionStore } from '@/state/sessionStore';

export const CURRENT_MEMBER_KEY = ['member', 'me'] as const;

function updateSessionMember(member: Member): void {
  const { session } = useSessionStore.getState();
  if (session?.member.id === member.id) setSession({ ...session, member });
}

/** Applies the member that a write returned, in place of any older response still on its way. */
export function saveCurrentMember(member: Member): void {
  void queryClient.resetQueries({ queryKey: CURRENT_MEMBER_KEY });
  updateSessionMember(member);
}

/** A 403 usually means that an admin has changed the member's status or role. */
function refetchMemberOnRefusal(error: unknown): never {
  if (error instanceof ApiError && error.statusCode === 403) {
    void queryClient.invalidateQueries({ queryKey: CURRENT_MEMBER_KEY }, { cancelRefetch: false });
  }
  throw error;
}

/** Keeps the session's member equal to the server's. */
export function useMemberRefresh(): void {
  const { data: member } = useApiQuery<Member>({ queryKey: CURRENT_MEMBER_KEY, url: '/me' });

  useEffect(() => {
    if (member !== undefined) updateSessionMember(member);
  }, [member]);

  useEffect(() => {
    const interceptorId = memberClient.interceptors.response.use(null, refetchMemberOnRefusal);
    return () => memberClient.interceptors.response.eject(interceptorId);
  }, []);
}
