import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ApiMutation } from '@/hooks/useApiMutation';
import { requestConfirmation } from '@/state/confirmationStore';
import { showToast } from '@/state/toastStore';

import { Button } from '../Button';

type Props = {
  /** What the editor edits, in lower case: "spot". */
  itemName: string;
  itemId: string;
  mutation: ApiMutation<string>;
  form?: { skipDiscardPrompt(): void };
  message?: string;
  /** Replaces going back one screen. */
  onLeave?: () => void;
};

/** Asks, deletes the item that an editor shows, and leaves the editor. */
export function DeleteButton({
  itemName,
  itemId,
  mutation,
  form,
  message = 'This cannot be undone.',
  onLeave,
}: Props): ReactElement {
  const navigation = useNavigation();

  function leaveEditor(): void {
    showToast(`The ${itemName} was deleted`);
    form?.skipDiscardPrompt();
    if (navigation.isFocused()) (onLeave ?? navigation.goBack)();
  }

  return (
    <Button
      label={`Delete ${itemName}`}
      variant="destructive"
      isLoading={mutation.isPending}
      onPress={() =>
        requestConfirmation({
          title: `Delete this ${itemName}?`,
          message,
          confirmLabel: 'Delete',
          onConfirm: () => mutation.run(itemId, leaveEditor),
        })
      }
    />
  );
}
