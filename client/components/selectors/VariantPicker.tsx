import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { InputFrame, type InputFrameProps } from "@/components/ui/InputFrame";

type VariantPickerProps = InputFrameProps & {
  variants: string[];
  value: string | undefined;
  onChange(variant: string): void;
};

export function VariantPicker({ variants, value, onChange, ...frame }: VariantPickerProps) {
  const { t } = useTranslation();
  return (
    <InputFrame {...frame}>
      <View role="radiogroup" aria-label={frame.label} className="flex-row flex-wrap gap-2">
        {variants.map((variant) => (
          <Pressable
            key={variant}
            role="radio"
            aria-label={t("common.size", { variant })}
            aria-checked={variant === value}
            onPress={() => onChange(variant)}
            className={`min-h-11 min-w-11 grow items-center justify-center rounded-xl border px-2 active:opacity-70 ${variant === value ? "border-brand bg-brand-subtle" : "border-border bg-surface"}`}
          >
            <AppText variant="label" className={variant === value ? "text-brand" : ""}>
              {variant}
            </AppText>
          </Pressable>
        ))}
      </View>
    </InputFrame>
  );
}
