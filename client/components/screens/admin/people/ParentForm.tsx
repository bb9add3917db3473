import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { Schema } from "@/api/types";
import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { useSaveParentMutation } from "@/hooks/adminAccounts";
import { emailSchema, optionalPhoneSchema, requiredTextSchema } from "@/utils/forms";

import { IdentityInputs } from "./IdentityInputs";

const parentSchema = z.object({
  fullName: requiredTextSchema,
  email: emailSchema,
  phone: optionalPhoneSchema,
});

type ParentFormProps = { parent?: Schema<"AdminAccount">; pupilId?: string };

export function ParentForm({ parent, pupilId }: ParentFormProps) {
  const { t } = useTranslation();
  const saveParent = useSaveParentMutation({ id: parent?.id, pupilId });
  const form = useForm({
    resolver: zodResolver(parentSchema),
    defaultValues: {
      fullName: parent?.fullName ?? "",
      email: parent?.email ?? "",
      phone: parent?.phone ?? "",
    },
  });
  return (
    <FormScreen
      title={t(parent ? "adminPeople.editAccount" : "adminPeople.parents.new")}
      form={form}
      submitLabel={t(parent ? "common.save" : "adminPeople.saveAndInvite")}
      successMessage={t(parent ? "common.saved" : "adminPeople.savedAndInvited")}
      onSubmit={saveParent.mutateAsync}
      onSaved={parent || pupilId ? undefined : ({ id }) => router.replace(`/admin/people/${id}`)}
    >
      <IdentityInputs control={form.control} isNew={!parent} />
      <FormTextInput
        control={form.control}
        name="phone"
        label={t("adminSettings.phoneOptional")}
        inputMode="tel"
      />
    </FormScreen>
  );
}
