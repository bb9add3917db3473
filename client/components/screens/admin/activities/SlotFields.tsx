import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FormMultiSelectInput } from "@/components/ui/FormChoiceInputs";
import { FormTextInput } from "@/components/ui/FormTextInput";
import { IconButton } from "@/components/ui/IconButton";
import { capitalizeText, formatWeekday, WEEKDAYS } from "@/utils/activities";

import { NEW_SLOT, type ActivityFormControl } from "./activitySchema";
import { DateTimeField } from "./DateTimeField";

export function SlotFields({ control }: { control: ActivityFormControl }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "slots" });
  return (
    <>
      {fields.map((field, index) => (
        <SlotCard
          key={field.id}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <Button
        variant="tonal"
        icon="add"
        label={t("adminActivities.form.addSlot")}
        onPress={() => append(NEW_SLOT, { shouldFocus: false })}
      />
    </>
  );
}

type SlotCardProps = { control: ActivityFormControl; index: number; onRemove?(): void };

function SlotCard({ control, index, onRemove }: SlotCardProps) {
  const { t } = useTranslation();
  const title = t("adminActivities.form.slotTitle", { number: index + 1 });
  return (
    <View role="group" aria-label={title}>
      <Card className="pt-1">
        <View className="-mb-2 -mr-3 min-h-11 flex-row items-center justify-between">
          <AppText variant="strong">{title}</AppText>
          {onRemove && (
            <IconButton
              isPlain
              icon="trash-outline"
              accessibilityLabel={t("common.removeItem", { name: title })}
              onPress={onRemove}
            />
          )}
        </View>
        <FormMultiSelectInput
          control={control}
          name={`slots.${index}.weekdays`}
          label={t("adminActivities.form.weekdays")}
          options={WEEKDAYS.map((value) => ({
            value,
            label: capitalizeText(formatWeekday(value, "long")),
          }))}
        />
        <View className="flex-row gap-3">
          <DateTimeField
            control={control}
            name={`slots.${index}.start`}
            mode="time"
            label={t("adminActivities.form.start")}
          />
          <DateTimeField
            control={control}
            name={`slots.${index}.end`}
            mode="time"
            label={t("adminActivities.form.end")}
          />
        </View>
        <FormTextInput
          control={control}
          name={`slots.${index}.capacity`}
          label={t("adminActivities.form.capacity")}
          inputMode="numeric"
          maxLength={4}
        />
      </Card>
    </View>
  );
}
