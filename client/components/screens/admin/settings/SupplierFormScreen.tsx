import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { Schema } from "@/api/types";
import { FormSelectInput, FormSwitchInput } from "@/components/ui/FormChoiceInputs";
import { EMAIL_INPUT_PROPS, FormTextInput } from "@/components/ui/FormTextInput";
import {
  useDeleteSupplierMutation,
  useSaveSupplierMutation,
  useSupplierQuery,
} from "@/hooks/adminSuppliers";
import { emailSchema, requiredTextSchema } from "@/utils/forms";

import { RecordLoader } from "../common/RecordLoader";
import { OrganisationFormScreen } from "./OrganisationFormScreen";

const NOTICE_LANGUAGES = ["es", "en"] as const;

const supplierSchema = z.object({
  name: requiredTextSchema,
  noticeEmail: emailSchema,
  language: z.string(),
  handlesReturns: z.boolean(),
  returnAddress: z.string().trim(),
});

export function NewSupplierScreen() {
  return <SupplierForm />;
}

export function EditSupplierScreen() {
  const { t } = useTranslation();
  const supplierQuery = useSupplierQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordLoader title={t("adminSettings.suppliers.edit")} query={supplierQuery}>
      {(supplier) => <SupplierForm supplier={supplier} />}
    </RecordLoader>
  );
}

function SupplierForm({ supplier }: { supplier?: Schema<"Supplier"> }) {
  const { t, i18n } = useTranslation();
  const saveSupplier = useSaveSupplierMutation(supplier?.id);
  const deleteSupplier = useDeleteSupplierMutation();
  const form = useForm({
    resolver: zodResolver(supplierSchema),
    defaultValues: {
      name: supplier?.name ?? "",
      noticeEmail: supplier?.noticeEmail ?? "",
      language: supplier?.language ?? i18n.language,
      handlesReturns: supplier?.handlesReturns ?? false,
      returnAddress: supplier?.returnAddress ?? "",
    },
  });
  const { control } = form;
  const handlesReturns = useWatch({ control, name: "handlesReturns" });
  return (
    <OrganisationFormScreen
      section="suppliers"
      organisation={supplier}
      form={form}
      onSubmit={saveSupplier.mutateAsync}
      onDelete={deleteSupplier.mutateAsync}
    >
      <FormTextInput
        control={control}
        name="noticeEmail"
        label={t("adminSettings.suppliers.noticeEmail")}
        hint={t("adminSettings.suppliers.noticeEmailHint")}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      <FormSelectInput
        control={control}
        name="language"
        label={t("adminSettings.suppliers.language")}
        options={NOTICE_LANGUAGES.map((value) => ({
          value,
          label: t(`adminSettings.suppliers.languages.${value}`),
        }))}
      />
      <FormSwitchInput
        control={control}
        name="handlesReturns"
        label={t("adminSettings.suppliers.handlesReturns")}
        hint={t("adminSettings.suppliers.handlesReturnsHint")}
      />
      {handlesReturns && (
        <FormTextInput
          control={control}
          name="returnAddress"
          label={t("adminSettings.suppliers.returnAddress")}
          hint={t("adminSettings.suppliers.returnAddressHint")}
          multiline
          maxLength={500}
        />
      )}
    </OrganisationFormScreen>
  );
}
