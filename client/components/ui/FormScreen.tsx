import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { toRequestError } from "@/api/errors";
import { requestConfirmation } from "@/stores/confirmation";
import { showSnackbar } from "@/stores/snackbar";
import { showServerError } from "@/utils/forms";
import { navigateBack } from "@/utils/navigation";

import { ErrorBanner } from "./Banner";
import { Button } from "./Button";
import { Screen } from "./Screen";
import { ScrollBody } from "./ScrollBody";

type FormScreenProps<Values extends FieldValues, Output, Result> = PropsWithChildren<{
  title: string;
  actions?: ReactNode;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  successMessage: string;
  /** Shown above the button while a field has an error, for a form too long to show them all. */
  invalidMessage?: string;
  /** Usually a mutateAsync with isErrorShownInline. A rejection is shown in the form. */
  onSubmit(values: Output): Promise<Result>;
  /** Runs with onSubmit's result after a successful submit; by default the screen closes. */
  onSaved?(result: Result): void;
}>;

/** A form with its pinned submit button. It asks before unsaved changes are lost. */
export function FormScreen<Values extends FieldValues, Output, Result>({
  title,
  actions,
  form,
  submitLabel,
  successMessage,
  invalidMessage,
  onSubmit,
  onSaved = navigateBack,
  children,
}: FormScreenProps<Values, Output, Result>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });
  const [saved, setSaved] = useState<{ result: Result }>();
  const hasErrors = Object.keys(errors).length > 0;

  usePreventRemove(isDirty && !isSubmitSuccessful, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Leaving from an effect lets usePreventRemove see the successful submit first.
  const handleSaved = useEffectEvent((result: Result) => {
    showSnackbar({ message: successMessage });
    onSaved(result);
  });
  useEffect(() => {
    if (isSubmitSuccessful && saved) handleSaved(saved.result);
  }, [isSubmitSuccessful, saved]);

  const submit = form.handleSubmit((values) =>
    onSubmit(values).then(
      (result) => setSaved({ result }),
      (error: unknown) => showServerError(form, toRequestError(error)),
    ),
  );

  return (
    <Screen
      title={title}
      actions={actions}
      footer={
        <>
          <ErrorBanner error={errors.root ?? (hasErrors ? { message: invalidMessage } : null)} />
          <Button label={submitLabel} isBusy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
