import type { Control, FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { EMAIL_INPUT_PROPS, FormTextInput } from "@/components/ui/FormTextInput";

type IdentityInputsProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  isNew: boolean;
};

/** An account's name and email. Autofill is off, because they are not the administrator's own. */
export function IdentityInputs<Values extends { fullName: string; email: string }, Output>({
  control,
  isNew,
}: IdentityInputsProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextInput
        control={control}
        name={"fullName" as Path<Values>}
        label={t("adminPeople.fullName")}
        autoCapitalize="words"
      />
      <FormTextInput
        control={control}
        name={"email" as Path<Values>}
        label={t("common.email")}
        hint={t(isNew ? "adminPeople.newEmailHint" : "adminPeople.changedEmailHint")}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
    </>
  );
}
