import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { MultiSelectInput } from "@/components/ui/MultiSelectInput";
import { SelectInput } from "@/components/ui/SelectInput";
import { useSchoolsQuery, useYearGroupsQuery } from "@/hooks/schools";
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
  const schools = useSchoolsQuery().data ?? [];
  const yearGroups = useYearGroupsQuery().data ?? [];
  return (
    <>
      <FormTextInput control={control} name="name" label={t("adminActivities.form.name")} />
      {isNew && (
        <Controller
          control={control}
          name="schoolId"
          render={({ field, fieldState }) => (
            <SelectInput
              label={t("activities.school")}
              options={schools.map(({ id, name }) => ({ value: id, label: name }))}
              value={field.value}
              errorMessage={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <SelectInput
            label={t("adminActivities.form.category")}
            options={CATEGORIES.map((value) => ({
              value,
              label: t(`adminActivities.categories.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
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
      <Controller
        control={control}
        name="yearGroups"
        render={({ field, fieldState }) => (
          <MultiSelectInput
            label={t("adminActivities.form.yearGroups")}
            placeholder={t("activities.allYearGroups")}
            options={yearGroups.map(({ name }) => ({ value: name, label: name }))}
            values={field.value}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
