import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormSwitchInput } from "@/components/ui/FormChoiceInputs";
import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useSaveActivityMutation } from "@/hooks/adminActivities";

import { FormOptionsLoader } from "../common/FormOptionsLoader";
import { MissingSchoolsBanner } from "../common/MissingSchoolsBanner";
import { ActivityDetailFields } from "./ActivityDetailFields";
import { activitySchema, type ActivityFormValues } from "./activitySchema";
import { DateTimeField } from "./DateTimeField";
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
  const title = t(activityId ? "adminActivities.edit" : "adminActivities.new");
  return (
    <FormOptionsLoader title={title}>
      <FormScreen
        title={title}
        form={form}
        submitLabel={t("adminActivities.form.save")}
        successMessage={t("adminActivities.form.saved")}
        invalidMessage={t("adminSettings.invalidForm")}
        onSubmit={(input) => saveActivity.mutateAsync(input)}
      >
        <MissingSchoolsBanner />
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
        <FormSwitchInput
          control={control}
          name="hasOpeningTime"
          label={t("adminActivities.form.hasOpeningTime")}
          hint={t("adminActivities.form.hasOpeningTimeHint")}
        />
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
        <FormSwitchInput
          control={control}
          name="allowSlotChange"
          label={t("adminActivities.form.allowSlotChange")}
        />
        <FormSwitchInput
          control={control}
          name="allowCancel"
          label={t("adminActivities.form.allowCancel")}
        />
        <FormTextInput
          control={control}
          name="changeDeadlineDays"
          label={t("adminActivities.form.deadline")}
          hint={t("adminActivities.form.deadlineHint")}
          inputMode="numeric"
          maxLength={3}
        />
      </FormScreen>
    </FormOptionsLoader>
  );
}
