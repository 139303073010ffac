import type { PasswordReset, SignInInput, SignUpInput } from '@atiya/core/schemas/auth';
import type { Member, Session } from '@atiya/core/schemas/member';

import type { FileAdapter } from '@/device/DeviceAdapters';
import { getAuthorizationHeader, memberClient, publicClient } from '@/services/apiClients';
import { isRetryableError } from '@/services/ApiError';
import { showErrorToast } from '@/services/errorToasts';
import { refetchServerQueries } from '@/services/queryClient';
import { discardDrafts } from '@/state/journalDraftStore';
import { setSession } from '@/state/sessionStore';

import { startCodeCooldown } from './codeCooldownStore';
import { recordUnconfirmedDeletion } from './unconfirmedDeletion';
import { saveCurrentMember } from './useMemberRefresh';

async function startSession(url: string, body: object): Promise<Member> {
  const { data: session } = await publicClient.post<Session>(url, body);
  setSession(session);
  return session.member;
}

function endSession(memberId: string, files: FileAdapter): void {
  setSession(null);
  discardDrafts(memberId, files).catch(showErrorToast);
}

export function signIn(input: SignInInput): Promise<Member> {
  return startSession('/auth/login', input);
}

export async function signUp({ name, email, password }: SignUpInput): Promise<Member> {
  const member = await startSession('/auth/signup', { name, email, password });
  startCodeCooldown('verification');
  return member;
}

export async function verifyEmail(code: string): Promise<void> {
  saveCurrentMember((await memberClient.post<Member>('/auth/verify', { code })).data);
}

export async function requestVerificationCode(): Promise<void> {
  await memberClient.post('/auth/resend');
  startCodeCooldown('verification');
}

export async function requestResetCode(email: string): Promise<void> {
  await publicClient.post('/auth/forgot-password', { email });
  startCodeCooldown('reset');
}

export function resetPassword(input: PasswordReset): Promise<Member> {
  return startSession('/auth/reset-password', input);
}

export async function changeName(name: string): Promise<void> {
  saveCurrentMember((await memberClient.patch<Member>('/me', { name })).data);
  // Posts and photos show their author's name.
  void refetchServerQueries();
}

/** Never waits for the server: the phone holds the token's only copy, and erases it regardless. */
export function signOut(memberId: string, files: FileAdapter): void {
  const headers = { Authorization: getAuthorizationHeader() };
  void Promise.allSettled([memberClient.post('/auth/logout', undefined, { headers })]);
  endSession(memberId, files);
}

export async function deleteAccount(memberId: string, files: FileAdapter): Promise<void> {
  await memberClient.delete('/me').catch((error: unknown) => {
    if (isRetryableError(error)) recordUnconfirmedDeletion(memberId);
    throw error;
  });
  endSession(memberId, files);
  // The public lists lose the member's photos and seats.
  void refetchServerQueries();
}
