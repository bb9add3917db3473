import { useController, type FieldPathByValue } from "react-hook-form";
import { View } from "react-native";

import { DateTimeInput } from "@/components/ui/DateTimeInput";
import { SwitchRow } from "@/components/ui/SwitchRow";

import type { ActivityFormControl, ActivityFormValues } from "./activitySchema";

type FieldProps<Value> = {
  control: ActivityFormControl;
  name: FieldPathByValue<ActivityFormValues, Value>;
};

/** Takes an equal share of a row. */
export function DateTimeField({
  control,
  name,
  ...props
}: FieldProps<string> & { mode: "date" | "time"; label: string }) {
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

export function SwitchField({
  control,
  name,
  ...props
}: FieldProps<boolean> & { title: string; subtitle?: string }) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
