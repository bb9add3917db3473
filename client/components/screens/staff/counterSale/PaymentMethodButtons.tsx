import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";

import { PAYMENT_METHOD_TILES } from "../paymentMethodTiles";

type PaymentMethod = Schema<"CounterPaymentMethod">;

export function PaymentMethodButtons({ onSelect }: { onSelect(method: PaymentMethod): void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      {(["cash", "card"] as const).map((method) => (
        <Pressable
          key={method}
          role="button"
          aria-label={t(`counterSale.method.${method}`)}
          onPress={() => onSelect(method)}
          className="flex-1 items-center gap-2 rounded-2xl bg-brand-subtle px-3 py-7 active:opacity-70"
        >
          <Icon name={PAYMENT_METHOD_TILES[method].icon} size={36} color="brand" />
          <AppText variant="strong" className="text-center text-brand">
            {t(`counterSale.method.${method}`)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
