import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useSaveActivityMutation } from "@/hooks/adminActivities";

import { ActivityDetailFields } from "./ActivityDetailFields";
import { activitySchema, type ActivityFormValues } from "./activitySchema";
import { DateTimeField, SwitchField } from "./fields";
import { SlotFields } from "./SlotFields";

type ActivityFormProps = {
  /** Undefined for a new activity. */
  activityId?: string;
  defaultValues: ActivityFormValues;
};

export function ActivityForm({ activityId, defaultValues }: ActivityFormProps) {
  const { t } = useTranslation();
  const saveActivity = useSaveActivityMutation(activityId);
  const form = useForm({ resolver: zodResolver(activitySchema), defaultValues });
  const { control } = form;
  const hasOpeningTime = useWatch({ control, name: "hasOpeningTime" });
  return (
    <FormScreen
      title={t(activityId ? "adminActivities.edit" : "adminActivities.new")}
      form={form}
      submitLabel={t("adminActivities.form.save")}
      successMessage={t("adminActivities.form.saved")}
      onSubmit={(input) => saveActivity.mutateAsync(input)}
    >
      <ActivityDetailFields control={control} isNew={!activityId} />

      <SectionHeading title={t("adminActivities.form.dates")} />
      <View className="flex-row gap-3">
        <DateTimeField
          control={control}
          name="startsOn"
          mode="date"
          label={t("adminActivities.form.startsOn")}
        />
        <DateTimeField
          control={control}
          name="endsOn"
          mode="date"
          label={t("adminActivities.form.endsOn")}
        />
      </View>
      <RowGroup>
        <SwitchField
          control={control}
          name="hasOpeningTime"
          title={t("adminActivities.form.hasOpeningTime")}
          subtitle={t("adminActivities.form.hasOpeningTimeHint")}
        />
      </RowGroup>
      {hasOpeningTime && (
        <View className="flex-row gap-3">
          <DateTimeField
            control={control}
            name="opensOn"
            mode="date"
            label={t("adminActivities.form.opensOn")}
          />
          <DateTimeField
            control={control}
            name="opensTime"
            mode="time"
            label={t("adminActivities.form.opensTime")}
          />
        </View>
      )}

      <SectionHeading title={t("activities.slots")} />
      <SlotFields control={control} />

      <SectionHeading title={t("adminActivities.form.changeRules")} />
      <RowGroup>
        <SwitchField
          control={control}
          name="allowSlotChange"
          title={t("adminActivities.form.allowSlotChange")}
        />
        <SwitchField
          control={control}
          name="allowCancel"
          title={t("adminActivities.form.allowCancel")}
        />
      </RowGroup>
      <FormTextInput
        control={control}
        name="changeDeadlineDays"
        label={t("adminActivities.form.deadline")}
        hint={t("adminActivities.form.deadlineHint")}
        inputMode="numeric"
        maxLength={3}
      />
    </FormScreen>
  );
}
