import { create } from 'zustand';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  dismissLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
  onConfirm: () => void;
};

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

/** Shows a dialog inside the app's own view tree, which red mode covers and a system alert is not. */
export function requestConfirmation(confirmation: Confirmation): void {
  useConfirmationStore.setState({ confirmation });
}

/** Closes the dialog if it still shows `confirmation`. */
export function dismissConfirmation(confirmation: Confirmation | null): void {
  useConfirmationStore.setState((state) =>
    state.confirmation === confirmation ? { confirmation: null } : state,
  );
}
