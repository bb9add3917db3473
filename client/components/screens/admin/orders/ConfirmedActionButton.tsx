import type { ButtonProps } from "@/components/ui/Button";

import { ConfirmedButton } from "../common/ConfirmedButton";

type ConfirmedActionProps = Pick<ButtonProps, "label" | "variant" | "className"> & {
  title: string;
  message: string;
  cancelLabel?: string;
  successMessage: string;
  onConfirm(): Promise<unknown>;
};

/** A small ConfirmedButton that takes its texts flat, as one group of a locale file has them. */
export function ConfirmedActionButton({
  title,
  message,
  cancelLabel,
  ...button
}: ConfirmedActionProps) {
  const question = { title, message, cancelLabel, isDestructive: button.variant === "danger" };
  return <ConfirmedButton isSmall className="grow" question={question} {...button} />;
}
