import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EMAIL_INPUT_PROPS, FormTextInput } from "@/components/ui/FormTextInput";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { usePasswordResetMutation } from "@/hooks/passwordLinks";
import { showSnackbar } from "@/stores/snackbar";
import { emailSchema, showServerError } from "@/utils/forms";
import { navigateBack } from "@/utils/navigation";

const resetSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen() {
  const [recipient, setRecipient] = useState<string>();
  return recipient ? <LinkSent email={recipient} /> : <ResetForm onSent={setRecipient} />;
}

function ResetForm({ onSent }: { onSent(email: string): void }) {
  const { t } = useTranslation();
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const requestReset = usePasswordResetMutation();
  const form = useForm({ resolver: zodResolver(resetSchema), defaultValues: { email } });
  const submit = form.handleSubmit((values) =>
    requestReset.mutate(values, {
      onSuccess: () => onSent(values.email),
      onError: (error) => showServerError(form, error),
    }),
  );
  return (
    <Screen
      title={t("auth.reset.title")}
      footer={
        <Button label={t("auth.reset.send")} isBusy={requestReset.isPending} onPress={submit} />
      }
    >
      <ScrollBody>
        <IllustratedMessage illustration="padlock" message={t("auth.reset.instructions")} />
        <FormTextInput
          control={form.control}
          name="email"
          label={t("common.email")}
          {...EMAIL_INPUT_PROPS}
          enterKeyHint="send"
          onSubmitEditing={() => submit()}
        />
        <ErrorBanner error={form.formState.errors.root} />
      </ScrollBody>
    </Screen>
  );
}

function LinkSent({ email }: { email: string }) {
  const { t } = useTranslation();
  const requestReset = usePasswordResetMutation();
  const resendLink = () =>
    requestReset.mutate(
      { email },
      { onSuccess: () => showSnackbar({ message: t("auth.reset.resent") }) },
    );
  return (
    <Screen
      title={t("auth.reset.title")}
      footer={<Button label={t("auth.reset.backToSignIn")} onPress={navigateBack} />}
    >
      <ScrollBody>
        <IllustratedMessage
          illustration="envelope"
          title={t("auth.reset.sentTitle")}
          message={t("auth.reset.sentMessage", { email })}
          action={{
            variant: "text",
            label: t("auth.reset.resend"),
            isBusy: requestReset.isPending,
            onPress: resendLink,
          }}
        />
        <ErrorBanner error={requestReset.error} />
      </ScrollBody>
    </Screen>
  );
}
