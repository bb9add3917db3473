import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { toRequestError } from "@/api/errors";
import { AppText } from "@/components/ui/AppText";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { Sheet } from "@/components/ui/Sheet";
import { showSnackbar } from "@/stores/snackbar";
import { showServerError, translateError } from "@/utils/forms";

type TextActionProps = Pick<ButtonProps, "label" | "variant"> & {
  title: string;
  message: string;
  inputLabel: string;
  successMessage: string;
  isRequired?: boolean;
  /** The input is one line for a tracking number, and several for a reply. */
  isSingleLine?: boolean;
  /** A mutateAsync with isErrorShownInline. */
  onSubmit(text: string): Promise<unknown>;
};

const MAX_LINE_LENGTH = 200;
const MAX_REPLY_LENGTH = 500;

const optionalSchema = z.object({ text: z.string().trim() });
const requiredSchema = z.object({
  text: z.string().trim().min(1, translateError("common.validation.required")),
});

/** Opens a sheet that asks for one text and runs the action. The text survives closing the sheet. */
export function TextActionButton({
  label,
  variant,
  title,
  message,
  inputLabel,
  successMessage,
  isRequired = false,
  isSingleLine = false,
  onSubmit,
}: TextActionProps) {
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(isRequired ? requiredSchema : optionalSchema),
    defaultValues: { text: "" },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text);
    } catch (error) {
      return showServerError(form, toRequestError(error));
    }
    setIsOpen(false);
    form.reset();
    showSnackbar({ message: successMessage });
  });

  return (
    <>
      <Button
        isSmall
        className="grow"
        variant={variant}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <AppText className="text-foreground-muted">{message}</AppText>
        <FormTextInput
          control={form.control}
          name="text"
          label={inputLabel}
          multiline={!isSingleLine}
          maxLength={isSingleLine ? MAX_LINE_LENGTH : MAX_REPLY_LENGTH}
        />
        <ErrorBanner error={errors.root} />
        <Button
          variant={variant === "danger" ? "danger" : "primary"}
          label={label}
          isBusy={isSubmitting}
          onPress={submit}
        />
      </Sheet>
    </>
  );
}
