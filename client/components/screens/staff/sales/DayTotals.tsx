import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { StatTile } from "@/components/ui/StatTile";
import { sumValues } from "@/utils/collections";
import { formatPrice, joinDetails } from "@/utils/format";

import { PAYMENT_METHOD_TILES } from "../paymentMethodTiles";

function getNetCents({ salesCents, refundsCents }: Schema<"CounterMethodTotal">) {
  return salesCents - refundsCents;
}

/** What the cash drawer and the card terminal should each have taken. */
export function DayTotals({ methods }: { methods: Schema<"CounterMethodTotal">[] }) {
  const { t } = useTranslation();
  const refundsCents = sumValues(methods, (total) => total.refundsCents);
  return (
    <>
      <View className="flex-row gap-2">
        {methods.map((total) => (
          <StatTile
            key={total.paymentMethod}
            tone={PAYMENT_METHOD_TILES[total.paymentMethod].tone}
            label={t(`counterSale.method.${total.paymentMethod}`)}
            value={formatPrice(getNetCents(total))}
          />
        ))}
      </View>
      <AppText variant="secondary">
        {joinDetails(
          t("counterSale.sales.count", { count: sumValues(methods, (total) => total.saleCount) }),
          t("counterSale.sales.netTotal", { total: formatPrice(sumValues(methods, getNetCents)) }),
          refundsCents > 0 && t("counterSale.sales.refunds", { total: formatPrice(refundsCents) }),
        )}
      </AppText>
    </>
  );
}
