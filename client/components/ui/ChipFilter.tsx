import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "./Chip";

type ChipFilterProps<Value> = {
  accessibilityLabel: string;
  options: readonly Value[];
  getLabel(option: Value): string;
  /** Undefined selects "All". */
  value: Value | undefined;
  onChange(value: NoInfer<Value> | undefined): void;
};

/** A line of chips that narrows a list to one option, led by "All". */
export function ChipFilter<Value extends string>({
  accessibilityLabel,
  options,
  getLabel,
  value,
  onChange,
}: ChipFilterProps<Value>) {
  const { t } = useTranslation();
  return (
    <ChipRow accessibilityLabel={accessibilityLabel}>
      <Chip label={t("common.all")} isSelected={!value} onSelect={() => onChange(undefined)} />
      {options.map((option) => (
        <Chip
          key={option}
          label={getLabel(option)}
          isSelected={option === value}
          onSelect={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
