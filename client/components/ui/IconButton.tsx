import { Pressable, View } from "react-native";

import type { ColorToken } from "@/theme/palette";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  badgeCount?: number;
  /** Without the circle, for use inside a row or an input. */
  isPlain?: boolean;
  color?: ColorToken;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  badgeCount = 0,
  isPlain = false,
  color = isPlain ? "foreground-muted" : "foreground",
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${isPlain ? "" : "border border-border bg-surface"}`}
    >
      <Icon name={icon} size={isPlain ? 20 : 22} color={color} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-brand px-1">
          <AppText maxFontSizeMultiplier={1} className="font-heading text-xs text-on-brand">
            {badgeCount > 99 ? "99+" : badgeCount}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
