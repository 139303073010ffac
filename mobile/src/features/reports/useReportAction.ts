import type { ReportTarget } from '@atiya/core/schemas/report';

import { useAccessRequirement } from '@/features/account/useAccessRequirement';
import { useApiMutation } from '@/hooks/useApiMutation';
import { memberClient } from '@/services/apiClients';
import { refetchServerQueries } from '@/services/queryClient';
import { requestConfirmation } from '@/state/confirmationStore';
import { showToast } from '@/state/toastStore';

function acknowledgeReport(): void {
  showToast('Reported. An admin will review it.');
  // The report may have hidden its target, which any list can hold.
  void refetchServerQueries();
}

/** Returns a function that asks for confirmation and then reports a thread, reply or photo. */
export function useReportAction(): (target: ReportTarget) => void {
  const requirement = useAccessRequirement();
  const mutation = useApiMutation(
    (target: ReportTarget) => memberClient.post('/reports', target),
    [],
  );

  return (target) => {
    if (requirement !== null) return showToast(requirement.message, requirement.action);
    requestConfirmation({
      title: `Report this ${target.targetType}?`,
      message:
        'Report spam, abuse or anything that does not belong here. Its author is not told who reported it.',
      confirmLabel: 'Report',
      onConfirm: () => mutation.run(target, acknowledgeReport),
    });
  };
}
