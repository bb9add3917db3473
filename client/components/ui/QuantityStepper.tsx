import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type QuantityStepperProps = {
  /** Names what is counted, for screen readers. */
  itemName: string;
  value: number;
  /** With 0, the step down from 1 shows a bin. */
  min?: number;
  max: number;
  /** As high as the Button beside it. */
  isLarge?: boolean;
  onChange(value: number): void;
};

export function QuantityStepper({
  itemName,
  value,
  min = 1,
  max,
  isLarge = false,
  onChange,
}: QuantityStepperProps) {
  const { t } = useTranslation();
  const isRemoval = min === 0 && value === 1;
  return (
    <View
      className={`flex-row items-center border border-border bg-surface ${isLarge ? "min-h-[50px] gap-1 rounded-xl px-1" : "rounded-full"}`}
    >
      <StepButton
        icon={isRemoval ? "trash-outline" : "remove"}
        label={t(isRemoval ? "common.removeItem" : "common.decrease", { name: itemName })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="strong" aria-live="polite" className="min-w-5 text-center">
        {value}
      </AppText>
      <StepButton
        icon="add"
        label={t("common.increase", { name: itemName })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

type StepButtonProps = { icon: IconName; label: string; isDisabled: boolean; onPress(): void };

function StepButton({ icon, label, isDisabled, onPress }: StepButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      hitSlop={4}
      onPress={onPress}
      className={`h-9 w-9 items-center justify-center active:opacity-50 ${isDisabled ? "opacity-30" : ""}`}
    >
      <Icon name={icon} size={18} />
    </Pressable>
  );
}
