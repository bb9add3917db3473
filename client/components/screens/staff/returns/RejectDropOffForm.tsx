import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { useRejectDropOffMutation, type DropOff } from "@/hooks/dropOffs";
import { showSnackbar } from "@/stores/snackbar";
import { requiredTextSchema } from "@/utils/forms";

import { DropOffSummary } from "./DropOffSummary";

const rejectionSchema = z.object({ reason: requiredTextSchema });

export function RejectDropOffForm({ dropOff, onSaved }: { dropOff: DropOff; onSaved(): void }) {
  const { t } = useTranslation();
  const rejectMutation = useRejectDropOffMutation(dropOff.id);
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: "" } });

  const submit = form.handleSubmit((values) =>
    rejectMutation.mutate(values, {
      onSuccess: ({ number }) => {
        showSnackbar({ message: t("staffReturns.reject.saved", { number }) });
        onSaved();
      },
    }),
  );

  return (
    <>
      <DropOffSummary dropOff={dropOff} />
      <FormTextInput
        multiline
        control={form.control}
        name="reason"
        label={t("staffReturns.reject.reason")}
        hint={t("staffReturns.reject.hint")}
      />
      <ErrorBanner error={rejectMutation.error} />
      <Button
        variant="danger"
        label={t("staffReturns.reject.submit")}
        isBusy={rejectMutation.isPending}
        onPress={submit}
      />
    </>
  );
}
