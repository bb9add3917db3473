import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  Pressable,
  ScrollView,
  View,
  type PressableProps,
  type ViewProps,
} from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { OptionsSheet, type SelectOption } from "./SelectInput";

/** One scrolling line of chips. It extends over the screen's gutter, so chips scroll to the edge. */
export function FilterChipRow({ children, ...viewProps }: ViewProps) {
  return (
    // A scroll view clips its children's hitSlop, so the padding that holds it is cancelled outside.
    <View {...viewProps} className="-mx-4 -my-0.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-0.5"
      >
        {children}
      </ScrollView>
    </View>
  );
}

type SelectChipProps<Value> = {
  label: string;
  options: SelectOption<Value>[];
  value: Value | undefined;
  /** Without it, the first option is "All", whose value is undefined. */
  isRequired?: boolean;
  onChange(value: NoInfer<Value> | undefined): void;
};

/** A filter that picks one option in a sheet. */
export function SelectChip<Value extends string | number>({
  label,
  options,
  value,
  isRequired = false,
  onChange,
}: SelectChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <FilterChip
        role="button"
        aria-label={`${label}: ${valueLabel ?? t("common.all")}`}
        label={valueLabel ?? label}
        icon="chevron-down"
        isActive={valueLabel !== undefined}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <OptionsSheet<Value | undefined>
        title={label}
        options={isRequired ? options : [{ value: undefined, label: t("common.all") }, ...options]}
        value={value}
        isOpen={isOpen}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

type ToggleChipProps = { label: string; isChecked: boolean; onChange(isChecked: boolean): void };

/** A filter that is on or off. */
export function ToggleChip({ label, isChecked, onChange }: ToggleChipProps) {
  return (
    <FilterChip
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      label={label}
      icon={isChecked ? "checkmark" : undefined}
      isActive={isChecked}
      onPress={() => onChange(!isChecked)}
    />
  );
}

type FilterChipProps = PressableProps & { label: string; icon?: IconName; isActive: boolean };

function FilterChip({ label, icon, isActive, ...pressableProps }: FilterChipProps) {
  return (
    <Pressable
      {...pressableProps}
      hitSlop={2}
      className={`min-h-10 flex-row items-center gap-1 rounded-full border px-3.5 active:opacity-70 ${isActive ? "border-brand bg-brand-subtle" : "border-border bg-surface"}`}
    >
      <AppText variant="label" className={isActive ? "text-brand" : ""}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={15} color={isActive ? "brand" : "foreground-muted"} />}
    </Pressable>
  );
}
