import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { getLocale } from "@/utils/format";

/** The dialog is open for as long as it is mounted. */
export type DateTimeDialogProps = {
  title: string;
  mode: "date" | "time";
  initialValue: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
};

/** Android's picker is a dialog of its own; iOS's is a view, shown in a sheet. */
export function NativeDateTimeDialog({
  title,
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimeDialogProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        is24Hour
        mode={mode}
        value={value}
        onValueChange={(_, picked) => onConfirm(picked)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        locale={getLocale()}
        value={value}
        onValueChange={(_, picked) => setValue(picked)}
        style={{ alignSelf: "center" }}
      />
      <Button label={t("common.done")} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}
