import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { FormScreen } from "@/components/ui/FormScreen";
import { buildNextInputProps, FormTextInput } from "@/components/ui/FormTextInput";
import { InputFrame } from "@/components/ui/InputFrame";
import { useAccount } from "@/hooks/account";
import { useUpdateProfileMutation } from "@/hooks/profile";
import { optionalPhoneSchema, requiredTextSchema } from "@/utils/forms";

const profileSchema = z.object({ fullName: requiredTextSchema, phone: optionalPhoneSchema });

export function ProfileScreen() {
  const { t } = useTranslation();
  const { role, fullName, email, phone = "" } = useAccount();
  const updateProfile = useUpdateProfileMutation();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { fullName, phone },
  });
  const isParent = role === "parent";
  return (
    <FormScreen
      title={t("account.profile.title")}
      form={form}
      submitLabel={t("common.save")}
      successMessage={t("account.profile.saved")}
      onSubmit={updateProfile.mutateAsync}
    >
      <View className="items-center py-3">
        <Avatar size="large" name={fullName} />
      </View>
      <FormTextInput
        control={form.control}
        name="fullName"
        label={t("account.profile.fullName")}
        autoComplete="name"
        autoCapitalize="words"
        {...buildNextInputProps(form, "phone")}
      />
      <FormTextInput
        control={form.control}
        name="phone"
        label={t("account.profile.phone")}
        hint={isParent ? t("account.profile.phoneHint") : undefined}
        autoComplete="tel"
        inputMode="tel"
      />
      <InputFrame
        label={t("common.email")}
        hint={t(isParent ? "account.profile.parentEmailHint" : "account.profile.staffEmailHint")}
      >
        <AppText className="rounded-xl bg-surface-muted p-3.5 text-foreground-muted">
          {email}
        </AppText>
      </InputFrame>
    </FormScreen>
  );
}
