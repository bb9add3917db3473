import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Button } from "./Button";
import { Icon } from "./Icon";
import type { InputFrameProps } from "./InputFrame";
import { ROW_CLASSES, RowContent } from "./ListRow";
import { PickerButton } from "./PickerButton";
import { RowGroup } from "./RowGroup";
import type { SelectOption } from "./SelectInput";
import { Sheet } from "./Sheet";

type MultiSelectInputProps<Value> = InputFrameProps & {
  options: SelectOption<Value>[];
  value: Value[];
  /** Shown while nothing is chosen. */
  placeholder?: string;
  onChange(values: NoInfer<Value>[]): void;
};

/** Picks any number of a short list of options in a sheet. The result keeps the options' order. */
export function MultiSelectInput<Value extends string | number>({
  options,
  value: values,
  placeholder,
  onChange,
  ...frame
}: MultiSelectInputProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const allValues = options.map((option) => option.value);
  const chosenLabels = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label);
  const areAllChosen = options.length > 1 && chosenLabels.length === options.length;

  function renderRow(key: string | number, title: string, isChecked: boolean, nextValues: Value[]) {
    return (
      <Pressable
        key={key}
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(nextValues)}
        className={`${ROW_CLASSES} active:opacity-60`}
      >
        <RowContent title={title} />
        <Icon
          name={isChecked ? "checkbox" : "square-outline"}
          size={24}
          color={isChecked ? "brand" : "foreground-muted"}
        />
      </Pressable>
    );
  }

  return (
    <>
      <PickerButton
        {...frame}
        valueLabel={areAllChosen ? t("common.all") : chosenLabels.join(", ") || undefined}
        placeholder={placeholder ?? t("common.choose")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={frame.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {options.length > 1 &&
            renderRow("", t("common.all"), areAllChosen, areAllChosen ? [] : allValues)}
          {options.map(({ value, label }) => {
            const isChecked = values.includes(value);
            const nextValues = allValues.filter((other) =>
              other === value ? !isChecked : values.includes(other),
            );
            return renderRow(value, label, isChecked, nextValues);
          })}
        </RowGroup>
        <Button label={t("common.done")} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
