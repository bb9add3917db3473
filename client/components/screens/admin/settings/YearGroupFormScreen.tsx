import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { useDeleteYearGroupMutation, useSaveYearGroupMutation } from "@/hooks/schools";
import { requiredTextSchema } from "@/utils/forms";

import { DeleteRecordButton } from "./DeleteRecordButton";

const yearGroupSchema = z.object({ name: requiredTextSchema });

/** Renames the year group in the route's `name` parameter, or adds one if there is none. */
export function YearGroupFormScreen() {
  const { t } = useTranslation();
  const { name } = useLocalSearchParams<{ name?: string }>();
  const saveYearGroup = useSaveYearGroupMutation(name);
  const deleteYearGroup = useDeleteYearGroupMutation();
  const form = useForm({
    resolver: zodResolver(yearGroupSchema),
    defaultValues: { name: name ?? "" },
  });
  return (
    <FormScreen
      title={name ?? t("adminSettings.yearGroups.new")}
      form={form}
      submitLabel={t("common.save")}
      successMessage={t("common.saved")}
      onSubmit={saveYearGroup.mutateAsync}
    >
      <FormTextInput
        control={form.control}
        name="name"
        label={t("adminSettings.name")}
        hint={t(name ? "adminSettings.yearGroups.renameHint" : "adminSettings.yearGroups.newHint")}
      />
      {name && (
        <DeleteRecordButton name={name} onConfirm={() => deleteYearGroup.mutateAsync(name)} />
      )}
    </FormScreen>
  );
}
