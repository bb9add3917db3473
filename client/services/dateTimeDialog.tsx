import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useColorResolver } from "@/theme/palette";
import { getLocale } from "@/utils/format";

/** The dialog is open for as long as it is mounted. */
export type DateTimeDialogProps = {
  title: string;
  mode: "date" | "time";
  initialValue: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
};

/** The library's component would reopen the dialog on every render, discarding the user's choice. */
function AndroidDateTimeDialog({ mode, initialValue, onConfirm, onCancel }: DateTimeDialogProps) {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      is24Hour: true,
      value: initialValue,
      onValueChange: (_, picked) => handleConfirm(picked),
      onDismiss: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, initialValue]);
  return null;
}

function IosDateTimeDialog({
  title,
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimeDialogProps) {
  const { t } = useTranslation();
  const resolveColor = useColorResolver();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet isOpen title={title} isContentDraggable={false} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        locale={getLocale()}
        accentColor={resolveColor("brand")}
        value={value}
        onValueChange={(_, picked) => setValue(picked)}
        style={{ alignSelf: "center" }}
      />
      <Button label={t("common.done")} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

/** Android's picker is a dialog of its own; iOS's is a view, shown in a sheet. */
export const NativeDateTimeDialog =
  Platform.OS === "android" ? AndroidDateTimeDialog : IosDateTimeDialog;
