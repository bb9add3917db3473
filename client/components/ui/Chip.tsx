import type { PropsWithChildren, ReactNode } from "react";
import { Pressable } from "react-native";

import { AppText } from "./AppText";
import { FilterChipRow } from "./FilterChips";

type ChipProps = { label: string; leading?: ReactNode; isSelected: boolean; onSelect(): void };

export function Chip({ label, leading, isSelected, onSelect }: ChipProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={2}
      onPress={() => onSelect()}
      className={`min-h-10 flex-row items-center gap-2 rounded-full border pr-3.5 active:opacity-70 ${leading ? "pl-1.5" : "pl-3.5"} ${isSelected ? "border-brand bg-brand-subtle" : "border-border bg-surface"}`}
    >
      {leading}
      <AppText variant="label" className={isSelected ? "text-brand" : ""}>
        {label}
      </AppText>
    </Pressable>
  );
}

/** A line of Chips, of which one is selected. */
export function ChipRow({
  accessibilityLabel,
  children,
}: PropsWithChildren<{ accessibilityLabel: string }>) {
  return (
    <FilterChipRow role="radiogroup" aria-label={accessibilityLabel}>
      {children}
    </FilterChipRow>
  );
}
