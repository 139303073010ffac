import type { ReactElement } from 'react';

import { useConfirmationStore } from '@/state/confirmationStore';

import { AppDialog } from '../AppDialog';
import { AppText } from '../AppText';
import { Button } from '../Button';

function closeDialog(): void {
  useConfirmationStore.setState({ confirmation: null });
}

export function ConfirmationDialog(): ReactElement | null {
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (confirmation === null) return null;
  const {
    title,
    message,
    confirmLabel,
    dismissLabel = 'Cancel',
    isDestructive = true,
    onConfirm,
  } = confirmation;

  return (
    <AppDialog title={title} onDismiss={closeDialog}>
      <AppText>{message}</AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        onPress={() => {
          closeDialog();
          onConfirm();
        }}
      />
      <Button label={dismissLabel} variant="outlined" onPress={closeDialog} />
    </AppDialog>
  );
}
