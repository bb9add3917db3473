import type { PropsWithChildren } from "react";
import { View } from "react-native";

/** A ChipRow that wraps, for a form. Inside a sheet, Android gives a scrolling row's drag to the sheet. */
export function WrappedChips({
  accessibilityLabel,
  children,
}: PropsWithChildren<{ accessibilityLabel: string }>) {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="flex-row flex-wrap gap-2">
      {children}
    </View>
  );
}
