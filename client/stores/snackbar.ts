import { create } from "zustand";

export type Snackbar = { message: string; action?: { label: string; onPress(): void } };

export const useSnackbarStore = create<{ snackbar: Snackbar | null }>(() => ({ snackbar: null }));

export function showSnackbar(snackbar: Snackbar) {
  useSnackbarStore.setState({ snackbar });
}

export function hideSnackbar() {
  useSnackbarStore.setState({ snackbar: null });
}
