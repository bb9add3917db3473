import type { FieldPathByValue } from "react-hook-form";
import { View } from "react-native";

import { DateTimeInput } from "@/components/ui/DateTimeInput";
import { useFormInput } from "@/components/ui/useFormInput";

import type { ActivityFormControl, ActivityFormValues } from "./activitySchema";

type DateTimeFieldProps = {
  control: ActivityFormControl;
  name: FieldPathByValue<ActivityFormValues, string>;
  mode: "date" | "time";
  label: string;
};

/** Takes an equal share of a row. */
export function DateTimeField({ control, name, ...props }: DateTimeFieldProps) {
  const input = useFormInput(control, name);
  return (
    <View className="flex-1">
      <DateTimeInput {...props} {...input} />
    </View>
  );
}
