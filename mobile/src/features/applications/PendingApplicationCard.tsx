import type { Application } from '@atiya/core/schemas/application';
import { formatInstant } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { requestConfirmation } from '@/state/confirmationStore';
import { showToast } from '@/state/toastStore';
import { spacing } from '@/theme/tokens';

import { useDecideApplication } from './applicationQueries';

type Props = { application: Application };

export function PendingApplicationCard({ application }: Props): ReactElement {
  const { id, name, email, createdAt } = application;
  const approval = useDecideApplication(id, 'approved');
  const rejection = useDecideApplication(id, 'rejected');

  function confirmRejection(): void {
    requestConfirmation({
      title: 'Reject this application?',
      message: `${name} is told by email, and may apply again.`,
      confirmLabel: 'Reject',
      onConfirm: () => rejection.run(undefined, () => showToast('Application rejected')),
    });
  }

  return (
    <Card>
      <View>
        <AppText variant="cardTitle">{name}</AppText>
        <AppText selectable>{email}</AppText>
        <AppText variant="secondary">Applied {formatInstant(createdAt, 'date', 'society')}</AppText>
      </View>
      <View style={styles.decisions}>
        <Button
          label="Approve"
          variant="outlined"
          icon="checkmark"
          isLoading={approval.isPending}
          onPress={() => approval.run(undefined, () => showToast(`${name} can now sign up`))}
          style={styles.approveButton}
        />
        <Button
          label="Reject"
          variant="destructive"
          isLoading={rejection.isPending}
          onPress={confirmRejection}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  decisions: { flexDirection: 'row', gap: spacing.small },
  approveButton: { flex: 1 },
});
