import type { Photo } from '@atiya/core/schemas/photo';
import type { ReactElement } from 'react';

import { ReviewButtons } from '@/components/ReviewButtons';
import { requestConfirmation } from '@/state/confirmationStore';
import { showToast } from '@/state/toastStore';

import { useReviewPhoto } from './photoQueries';

type Props = { photo: Photo };

export function PhotoReviewButtons({ photo }: Props): ReactElement {
  const { id, status, revision, memberName } = photo;
  const approval = useReviewPhoto(id);
  const rejection = useReviewPhoto(id);

  function approvePhoto(): void {
    approval.run({ status: 'approved', revision }, () => showToast('The photo was approved'));
  }

  function confirmRejection(): void {
    requestConfirmation({
      title: 'Reject this photo?',
      message: `It stays out of the gallery. ${memberName} can still see, edit or delete it.`,
      confirmLabel: 'Reject',
      onConfirm: () =>
        rejection.run({ status: 'rejected', revision }, () => showToast('The photo was rejected')),
    });
  }

  const approveAction = { isLoading: approval.isPending, onPress: approvePhoto };
  const rejectAction = { isLoading: rejection.isPending, onPress: confirmRejection };
  return (
    <ReviewButtons
      approveAction={status === 'approved' ? undefined : approveAction}
      rejectAction={status === 'rejected' ? undefined : rejectAction}
    />
  );
}
