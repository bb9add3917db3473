import type { PropsWithChildren } from "react";
import type { Path, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextInput } from "@/components/ui/FormTextInput";

import { DeleteRecordButton } from "./DeleteRecordButton";

type OrganisationFormScreenProps<Values extends { name: string }, Output> = PropsWithChildren<{
  section: "schools" | "suppliers";
  /** Undefined for a new one. */
  organisation?: { id: string; name: string };
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit(values: Output): Promise<unknown>;
  onDelete(id: string): Promise<unknown>;
}>;

/** The form of a school or a supplier: its name, the inputs in `children`, and Delete. */
export function OrganisationFormScreen<Values extends { name: string }, Output>({
  section,
  organisation,
  form,
  onSubmit,
  onDelete,
  children,
}: OrganisationFormScreenProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <FormScreen
      title={t(`adminSettings.${section}.${organisation ? "edit" : "new"}`)}
      form={form}
      submitLabel={t(`adminSettings.${section}.save`)}
      successMessage={t(`adminSettings.${section}.saved`)}
      onSubmit={onSubmit}
    >
      <FormTextInput
        control={form.control}
        name={"name" as Path<Values>}
        label={t("adminSettings.name")}
        autoCapitalize="words"
      />
      {children}
      {organisation && (
        <DeleteRecordButton name={organisation.name} onConfirm={() => onDelete(organisation.id)} />
      )}
    </FormScreen>
  );
}
