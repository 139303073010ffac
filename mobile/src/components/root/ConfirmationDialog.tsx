import type { ReactElement } from 'react';

import { dismissConfirmation, useConfirmationStore } from '@/state/confirmationStore';

import { AppDialog } from '../AppDialog';
import { AppText } from '../AppText';
import { Button } from '../Button';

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
  const closeDialog = (): void => dismissConfirmation(confirmation);

  // The second tap of a double tap on the opening button lands on the backdrop.
  return (
    <AppDialog title={title} onDismiss={closeDialog} isBackdropDismissable={false}>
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
