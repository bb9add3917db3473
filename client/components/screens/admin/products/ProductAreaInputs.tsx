import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { FormSwitchInput } from "@/components/ui/FormChoiceInputs";
import { FormTextInput } from "@/components/ui/FormTextInput";

import type { ProductFormValues } from "./productSchema";

type ProductAreaInputsProps = {
  control: Control<ProductFormValues, unknown, Schema<"ProductInput">>;
  area: Schema<"Area">;
};

/** The inputs that depend on the area: a book's licence, a pack's minimum, and sizes. */
export function ProductAreaInputs({ control, area }: ProductAreaInputsProps) {
  const { t } = useTranslation();
  const [hasLicence, isPack] = useWatch({ control, name: ["hasLicence", "isPack"] });
  if (area === "book") {
    return (
      <>
        <FormSwitchInput
          control={control}
          name="hasLicence"
          label={t("adminCatalogue.product.licence")}
          hint={t("adminCatalogue.product.licenceHint")}
        />
        {hasLicence && (
          <FormTextInput
            control={control}
            name="classroomUrl"
            label={t("adminCatalogue.product.classroomUrl")}
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </>
    );
  }
  return (
    <>
      <FormTextInput
        control={control}
        name="variants"
        label={t("adminCatalogue.product.sizesOptional")}
        hint={t("adminCatalogue.product.sizesHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormSwitchInput
        control={control}
        name="isPack"
        label={t("adminCatalogue.product.pack")}
        hint={t("adminCatalogue.product.packHint")}
      />
      {isPack && (
        <FormTextInput
          control={control}
          name="minQty"
          label={t("adminCatalogue.product.minQty")}
          inputMode="numeric"
          maxLength={2}
        />
      )}
    </>
  );
}
