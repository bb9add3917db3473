import { Pressable, View } from "react-native";

import { AppText } from "./AppText";

type SegmentedControlProps<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-xl bg-surface-muted p-[3px]">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={`min-h-9 flex-1 items-center justify-center rounded-[9px] px-1 active:opacity-70 ${isSelected ? "bg-surface-raised" : ""}`}
          >
            <AppText
              variant="label"
              maxFontSizeMultiplier={1.3}
              className={`text-center ${isSelected ? "" : "text-foreground-muted"}`}
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
