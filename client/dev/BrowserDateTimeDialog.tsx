import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import type { DateTimeDialogProps } from "@/services/dateTimeDialog";
import { DATE_TIME_CODECS } from "@/utils/dateTime";

export function BrowserDateTimeDialog({
  title,
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimeDialogProps) {
  const { t } = useTranslation();
  const codec = DATE_TIME_CODECS[mode];
  const [text, setText] = useState(codec.serialize(initialValue));
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        aria-label={title}
        type={mode}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{ padding: 12, fontSize: 16 }}
      />
      <Button
        label={t("common.done")}
        isDisabled={!text}
        onPress={() => onConfirm(codec.parse(text))}
      />
    </Sheet>
  );
}
