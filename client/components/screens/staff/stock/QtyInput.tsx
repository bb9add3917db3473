import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BareTextInput } from "@/components/ui/BareTextInput";
import { IconButton } from "@/components/ui/IconButton";
import { getInputBoxClasses } from "@/components/ui/InputFrame";

const MAX_QTY = 9999;

type QtyInputProps = {
  itemName: string;
  /** 0 while the field is blank. */
  qty: number;
  hasError: boolean;
  onChange(qty: number): void;
};

/** A stepper whose quantity can also be typed. It has no sign, since a phone's number pad has no minus. */
export function QtyInput({ itemName, qty, hasError, onChange }: QtyInputProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-4">
      <IconButton
        icon="remove"
        accessibilityLabel={t("common.decrease", { name: itemName })}
        onPress={() => onChange(Math.max(qty - 1, 1))}
      />
      <View className={`${getInputBoxClasses(hasError)} w-32`}>
        <BareTextInput
          aria-label={t("stock.move.qty")}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={String(MAX_QTY).length}
          value={qty === 0 ? "" : String(qty)}
          onChangeText={(text) => onChange(Number(text.replace(/\D/g, "")))}
          className="px-1 py-2 text-center font-heading text-[26px]"
        />
      </View>
      <IconButton
        icon="add"
        accessibilityLabel={t("common.increase", { name: itemName })}
        onPress={() => onChange(Math.min(qty + 1, MAX_QTY))}
      />
    </View>
  );
}
