import { create } from "zustand";

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmationState = {
  /** Kept after the answer, so that the sheet has content while it closes. */
  confirmation: Confirmation | null;
  resolve: ((isConfirmed: boolean) => void) | null;
};

export const useConfirmationStore = create<ConfirmationState>(() => ({
  confirmation: null,
  resolve: null,
}));

/** Asks in a bottom sheet. Resolves to false if the user cancels or dismisses it. */
export function requestConfirmation(confirmation: Confirmation) {
  return new Promise<boolean>((resolve) =>
    useConfirmationStore.setState({ confirmation, resolve }),
  );
}

export function answerConfirmation(isConfirmed: boolean) {
  useConfirmationStore.getState().resolve?.(isConfirmed);
  useConfirmationStore.setState({ resolve: null });
}
