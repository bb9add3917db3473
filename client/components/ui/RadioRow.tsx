import { Pressable } from "react-native";

import { Icon, type IconName } from "./Icon";
import { ROW_CLASSES, RowContent } from "./ListRow";

type RadioRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect(): void;
};

export function RadioRow({
  title,
  subtitle,
  icon,
  isSelected,
  isDisabled = false,
  onSelect,
}: RadioRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect()}
      className={`${ROW_CLASSES} active:opacity-60 ${isDisabled ? "opacity-60" : ""}`}
    >
      <RowContent
        title={title}
        subtitle={subtitle}
        leading={icon && <Icon name={icon} size={22} />}
      />
      <Icon
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        size={24}
        color={isSelected ? "brand" : "foreground-muted"}
      />
    </Pressable>
  );
}
