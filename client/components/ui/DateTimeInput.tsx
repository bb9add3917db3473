import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/ServicesContext";
import { DATE_TIME_CODECS } from "@/utils/dateTime";
import { formatDate } from "@/utils/format";

import type { InputFrameProps } from "./InputFrame";
import { PickerButton } from "./PickerButton";

type DateTimeInputProps = InputFrameProps & {
  mode: "date" | "time";
  /** In the API's form: "2027-10-01" or "17:00". */
  value: string | undefined;
  onChange(value: string): void;
};

export function DateTimeInput({ mode, value, onChange, ...frame }: DateTimeInputProps) {
  const { t } = useTranslation();
  const { DateTimeDialog } = useServices();
  const [initialValue, setInitialValue] = useState<Date | null>(null);
  const codec = DATE_TIME_CODECS[mode];
  return (
    <>
      <PickerButton
        {...frame}
        icon={mode === "date" ? "calendar-outline" : "time-outline"}
        valueLabel={value && mode === "date" ? formatDate(value) : value || undefined}
        placeholder={t("common.choose")}
        onPress={() => setInitialValue(value ? codec.parse(value) : new Date())}
      />
      {initialValue && (
        <DateTimeDialog
          title={frame.label}
          mode={mode}
          initialValue={initialValue}
          onCancel={() => setInitialValue(null)}
          onConfirm={(picked) => {
            setInitialValue(null);
            onChange(codec.serialize(picked));
          }}
        />
      )}
    </>
  );
}
