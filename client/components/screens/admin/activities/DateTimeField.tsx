import { useController, type FieldPathByValue } from "react-hook-form";
import { View } from "react-native";

import { DateTimeInput } from "@/components/ui/DateTimeInput";

import type { ActivityFormControl, ActivityFormValues } from "./activitySchema";

type DateTimeFieldProps = {
  control: ActivityFormControl;
  name: FieldPathByValue<ActivityFormValues, string>;
  mode: "date" | "time";
  label: string;
};

/** Takes an equal share of a row. */
export function DateTimeField({ control, name, ...props }: DateTimeFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View className="flex-1">
      <DateTimeInput
        {...props}
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
    </View>
  );
}
