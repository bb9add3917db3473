import { useState } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { requestConfirmation, type Confirmation } from "@/stores/confirmation";
import { showSnackbar } from "@/stores/snackbar";

type ConfirmedButtonProps = Omit<ButtonProps, "onPress" | "isBusy"> & {
  question: Omit<Confirmation, "confirmLabel">;
  successMessage: string;
  /** A mutateAsync whose mutation shows its own error. */
  onConfirm(): Promise<unknown>;
  onSuccess?(): void;
};

/** Asks first, is busy while the action runs, and acknowledges its success. */
export function ConfirmedButton({
  question,
  successMessage,
  onConfirm,
  onSuccess,
  ...button
}: ConfirmedButtonProps) {
  const [isBusy, setIsBusy] = useState(false);

  async function runAction() {
    const confirmation = { isDestructive: true, confirmLabel: button.label, ...question };
    if (!(await requestConfirmation(confirmation))) return;
    setIsBusy(true);
    const isSuccess = await onConfirm().then(
      () => true,
      () => false,
    );
    setIsBusy(false);
    if (!isSuccess) return;
    showSnackbar({ message: successMessage });
    onSuccess?.();
  }

  return <Button variant="danger" {...button} isBusy={isBusy} onPress={runAction} />;
}
