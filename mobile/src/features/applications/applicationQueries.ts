import type { Application, ApplicationDecision } from '@atiya/core/schemas/application';
import type { MemberImport } from '@atiya/core/schemas/memberImport';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { usePagedApiQuery } from '@/hooks/useApiQuery';
import { memberClient } from '@/services/apiClients';

export const APPLICATIONS_KEY = ['member', 'applications'] as const;

/** A null `status` disables the query. */
export function useApplications(
  status: Application['status'] | null,
  search = '',
): UseInfiniteQueryResult<Application[]> {
  return usePagedApiQuery({
    queryKey: [...APPLICATIONS_KEY, status, search],
    url: '/admin/applications',
    params: { status, search },
    isEnabled: status !== null,
  });
}

export function useDecideApplication(
  applicationId: string,
  status: ApplicationDecision['status'],
): ApiMutation {
  return useApiMutation(
    () => memberClient.patch(`/admin/applications/${applicationId}`, { status }),
    [APPLICATIONS_KEY],
  );
}

export function useDeleteApplication(applicationId: string): ApiMutation {
  return useApiMutation(
    () => memberClient.delete(`/admin/applications/${applicationId}`),
    [APPLICATIONS_KEY],
  );
}

export async function previewMemberImport(text: string): Promise<MemberImport> {
  return (await memberClient.post<MemberImport>('/admin/member-import/preview', { text })).data;
}

export function useImportMembers(): ApiMutation<string, MemberImport> {
  return useApiMutation(
    async (text) => (await memberClient.post<MemberImport>('/admin/member-import', { text })).data,
    [APPLICATIONS_KEY],
  );
}
