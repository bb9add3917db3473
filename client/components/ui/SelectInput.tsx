import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import type { InputFrameProps } from "./InputFrame";
import { PickerButton } from "./PickerButton";
import { RadioRow } from "./RadioRow";
import { RowGroup } from "./RowGroup";
import { Sheet } from "./Sheet";

export type SelectOption<Value> = { value: Value; label: string; subtitle?: string };

type SelectInputProps<Value> = InputFrameProps & {
  options: SelectOption<Value>[];
  value: Value | undefined;
  placeholder?: string;
  onChange(value: NoInfer<Value>): void;
};

/** Picks one of a short list of options in a sheet. */
export function SelectInput<Value extends string | number>({
  options,
  value,
  placeholder,
  onChange,
  ...frame
}: SelectInputProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        {...frame}
        valueLabel={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t("common.choose")}
        onPress={() => setIsOpen(true)}
      />
      <OptionsSheet
        title={frame.label}
        options={options}
        value={value}
        isOpen={isOpen}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

type OptionsSheetProps<Value> = PropsWithChildren<{
  title: string;
  options: SelectOption<Value>[];
  value: Value | undefined;
  isOpen: boolean;
  onChange(value: NoInfer<Value>): void;
  onClose(): void;
}>;

/** A sheet of radio rows that closes on a choice. Its children follow the rows. */
export function OptionsSheet<Value extends string | number | undefined>({
  options,
  value,
  onChange,
  children,
  ...sheet
}: OptionsSheetProps<Value>) {
  return (
    <Sheet {...sheet}>
      <RowGroup role="radiogroup">
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.subtitle}
            isSelected={option.value === value}
            onSelect={() => {
              onChange(option.value);
              sheet.onClose();
            }}
          />
        ))}
      </RowGroup>
      {children}
    </Sheet>
  );
}
