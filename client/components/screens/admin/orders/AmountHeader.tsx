import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { formatPrice } from "@/utils/format";

type AmountHeaderProps = { amountCents: number; badge: ReactNode; caption: string };

/** The first row of an order or a payment. */
export function AmountHeader({ amountCents, badge, caption }: AmountHeaderProps) {
  return (
    <View accessible className="p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="title">{formatPrice(amountCents)}</AppText>
        {badge}
      </View>
      <AppText variant="secondary">{caption}</AppText>
    </View>
  );
}
