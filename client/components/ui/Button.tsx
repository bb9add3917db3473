import { ActivityIndicator, Pressable } from "react-native";
import { twMerge } from "tailwind-merge";

import { useColorResolver, type ColorToken } from "@/theme/palette";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const VARIANTS = {
  primary: { container: "bg-brand", text: "text-on-brand", color: "on-brand" },
  tonal: { container: "bg-brand-subtle", text: "text-brand", color: "brand" },
  outline: {
    container: "border border-border bg-surface",
    text: "text-foreground",
    color: "foreground",
  },
  text: { container: "", text: "text-brand", color: "brand" },
  danger: { container: "bg-danger-subtle", text: "text-danger", color: "danger" },
  disabled: {
    container: "bg-surface-muted",
    text: "text-foreground-muted",
    color: "foreground-muted",
  },
} satisfies Record<string, { container: string; text: string; color: ColorToken }>;

export type ButtonProps = {
  label: string;
  /** Replaces label for screen readers when the label alone is ambiguous, as "Add" is in a list. */
  accessibilityLabel?: string;
  /** A consequence that a screen reader must announce before the press. */
  accessibilityHint?: string;
  onPress(): void;
  variant?: Exclude<keyof typeof VARIANTS, "disabled">;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function Button({
  label,
  accessibilityLabel = label,
  accessibilityHint,
  onPress,
  variant = "primary",
  icon,
  isSmall = false,
  isBusy = false,
  isDisabled = false,
  className,
}: ButtonProps) {
  const resolveColor = useColorResolver();
  const { container, text, color } = VARIANTS[isDisabled ? "disabled" : variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isSmall ? 4 : 0}
      onPress={() => onPress()}
      className={twMerge(
        "flex-row items-center justify-center rounded-xl active:opacity-70",
        isSmall ? "min-h-9 gap-1.5 px-3 py-1" : "min-h-[50px] gap-2 px-4 py-2",
        container,
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={resolveColor(color)} />}
      {!isBusy && icon && <Icon name={icon} size={isSmall ? 17 : 19} color={color} />}
      <AppText
        variant={isSmall ? "label" : "strong"}
        maxFontSizeMultiplier={isSmall ? 1.5 : 2}
        className={`shrink text-center ${text}`}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
