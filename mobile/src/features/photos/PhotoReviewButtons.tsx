import type { Photo } from '@atiya/core/schemas/photo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { requestConfirmation } from '@/state/confirmationStore';
import { showToast } from '@/state/toastStore';
import { spacing } from '@/theme/tokens';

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

  return (
    <View style={styles.row}>
      {status !== 'approved' && (
        <Button
          label="Approve"
          variant="outlined"
          icon="checkmark"
          isLoading={approval.isPending}
          onPress={approvePhoto}
          style={styles.approveButton}
        />
      )}
      {status !== 'rejected' && (
        <Button
          label="Reject"
          variant="destructive"
          isLoading={rejection.isPending}
          onPress={confirmRejection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.small },
  approveButton: { flex: 1 },
});
