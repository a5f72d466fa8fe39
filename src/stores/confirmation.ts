import { create } from 'zustand';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

/** Shows the confirmation dialog. Dismissing it, or a later request, resolves to false. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ pending: { ...options, resolve } });
  });
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}
