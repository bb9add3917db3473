import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { Schema } from "@/api/types";
import { FormSwitchInput } from "@/components/ui/FormChoiceInputs";
import { EMAIL_INPUT_PROPS, FormTextInput } from "@/components/ui/FormTextInput";
import { useDeleteSchoolMutation, useSaveSchoolMutation, useSchoolQuery } from "@/hooks/schools";
import { optionalEmailSchema, optionalPhoneSchema, requiredTextSchema } from "@/utils/forms";

import { RecordLoader } from "../common/RecordLoader";
import { OrganisationFormScreen } from "./OrganisationFormScreen";

const schoolSchema = z.object({
  name: requiredTextSchema,
  phone: optionalPhoneSchema,
  email: optionalEmailSchema,
  shopEnabled: z.boolean(),
});

export function NewSchoolScreen() {
  return <SchoolForm />;
}

export function EditSchoolScreen() {
  const { t } = useTranslation();
  const schoolQuery = useSchoolQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordLoader title={t("adminSettings.schools.edit")} query={schoolQuery}>
      {(school) => <SchoolForm school={school} />}
    </RecordLoader>
  );
}

function SchoolForm({ school }: { school?: Schema<"School"> }) {
  const { t } = useTranslation();
  const saveSchool = useSaveSchoolMutation(school?.id);
  const deleteSchool = useDeleteSchoolMutation();
  const form = useForm({
    resolver: zodResolver(schoolSchema),
    defaultValues: {
      name: school?.name ?? "",
      phone: school?.phone ?? "",
      email: school?.email ?? "",
      shopEnabled: school?.shopEnabled ?? true,
    },
  });
  const { control } = form;
  return (
    <OrganisationFormScreen
      section="schools"
      organisation={school}
      form={form}
      onSubmit={saveSchool.mutateAsync}
      onDelete={deleteSchool.mutateAsync}
    >
      <FormTextInput
        control={control}
        name="phone"
        label={t("adminSettings.phoneOptional")}
        inputMode="tel"
      />
      <FormTextInput
        control={control}
        name="email"
        label={t("adminSettings.emailOptional")}
        hint={t("adminSettings.schools.contactHint")}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      <FormSwitchInput
        control={control}
        name="shopEnabled"
        label={t("adminSettings.schools.shop")}
        hint={t("adminSettings.schools.shopHint")}
      />
    </OrganisationFormScreen>
  );
}
