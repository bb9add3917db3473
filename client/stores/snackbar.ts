import { create } from "zustand";

const DURATION_MS = 5000;

export type Snackbar = { message: string; action?: { label: string; onPress(): void } };

/** expiresAt is shared by every host, so that moving to another screen does not extend it. */
export const useSnackbarStore = create<{ snackbar: Snackbar | null; expiresAt: number }>(() => ({
  snackbar: null,
  expiresAt: 0,
}));

export function showSnackbar(snackbar: Snackbar) {
  useSnackbarStore.setState({ snackbar, expiresAt: Date.now() + DURATION_MS });
}

export function hideSnackbar() {
  useSnackbarStore.setState({ snackbar: null });
}
