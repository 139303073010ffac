import type { Application } from '@atiya/core/schemas/application';
import { formatInstant } from '@atiya/core/time/formatting';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ReviewButtons } from '@/components/ReviewButtons';
import { requestConfirmation } from '@/state/confirmationStore';
import { showToast } from '@/state/toastStore';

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
      <ReviewButtons
        approveAction={{
          isLoading: approval.isPending,
          onPress: () => approval.run(undefined, () => showToast(`${name} can now sign up`)),
        }}
        rejectAction={{ isLoading: rejection.isPending, onPress: confirmRejection }}
      />
    </Card>
  );
}
