import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { FormMultiSelectInput, FormSelectInput } from "@/components/ui/FormChoiceInputs";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { useSchoolOptions, useYearGroupOptions } from "@/hooks/schools";
import { ACTIVITY_CATEGORIES } from "@/theme/activityCategories";

import type { ActivityFormControl } from "./activitySchema";

const CATEGORIES = Object.keys(ACTIVITY_CATEGORIES) as Schema<"ActivityCategory">[];

export function ActivityDetailFields({
  control,
  isNew,
}: {
  control: ActivityFormControl;
  isNew: boolean;
}) {
  const { t } = useTranslation();
  const schoolOptions = useSchoolOptions();
  const yearGroupOptions = useYearGroupOptions();
  return (
    <>
      <FormTextInput control={control} name="name" label={t("adminActivities.form.name")} />
      {isNew && (
        <FormSelectInput
          control={control}
          name="schoolId"
          label={t("activities.school")}
          options={schoolOptions}
        />
      )}
      <FormSelectInput
        control={control}
        name="category"
        label={t("adminActivities.form.category")}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`adminActivities.categories.${value}`),
        }))}
      />
      <FormTextInput
        control={control}
        name="description"
        label={t("adminActivities.form.description")}
        multiline
      />
      <FormTextInput
        control={control}
        name="monthlyCents"
        label={t("adminActivities.form.price")}
        hint={isNew ? undefined : t("adminActivities.form.priceHint")}
        inputMode="decimal"
      />
      <FormMultiSelectInput
        control={control}
        name="yearGroups"
        label={t("adminActivities.form.yearGroups")}
        placeholder={t("adminSettings.yearGroups.all")}
        options={yearGroupOptions}
      />
    </>
  );
}
