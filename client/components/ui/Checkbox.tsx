import { Pressable } from "react-native";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

type CheckboxProps = {
  label: string;
  accessibilityLabel?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
};

export function Checkbox({
  label,
  accessibilityLabel = label,
  isChecked,
  onChange,
}: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      hitSlop={8}
      onPress={() => onChange(!isChecked)}
      className="min-h-7 flex-row items-center gap-1.5 self-start active:opacity-60"
    >
      <Icon
        name={isChecked ? "checkbox" : "square-outline"}
        color={isChecked ? "brand" : "foreground-muted"}
      />
      <AppText variant="secondary" className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
