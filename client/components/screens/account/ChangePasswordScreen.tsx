import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/ui/FormScreen";
import { buildNextInputProps, FormTextInput } from "@/components/ui/FormTextInput";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { useChangePasswordMutation } from "@/hooks/profile";
import { currentPasswordSchema, newPasswordSchema } from "@/utils/passwords";

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  password: newPasswordSchema,
});

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const changePassword = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: "", password: "" },
  });
  return (
    <FormScreen
      title={t("account.password.title")}
      form={form}
      submitLabel={t("account.password.save")}
      successMessage={t("account.password.saved")}
      onSubmit={changePassword.mutateAsync}
    >
      <IllustratedMessage illustration="padlock" message={t("account.password.otherDevices")} />
      <FormTextInput
        isPassword
        control={form.control}
        name="currentPassword"
        label={t("account.password.current")}
        autoComplete="current-password"
        {...buildNextInputProps(form, "password")}
      />
      <FormTextInput
        isPassword
        control={form.control}
        name="password"
        label={t("auth.newPassword")}
        hint={t("auth.newPasswordHint")}
        autoComplete="new-password"
      />
    </FormScreen>
  );
}
