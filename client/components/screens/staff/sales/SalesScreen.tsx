import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { ErrorBanner } from "@/components/ui/Banner";
import { DateTimeInput } from "@/components/ui/DateTimeInput";
import { IconTile } from "@/components/ui/IconTile";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { useCounterSalesQuery, useCounterTotalsQuery } from "@/hooks/counterSales";
import { formatDateTime, formatPrice, formatTime, joinDetails } from "@/utils/format";

import { PAYMENT_METHOD_TILES } from "../paymentMethodTiles";
import { DayTotals } from "./DayTotals";

export function SalesScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  // Undefined is the server's today.
  const [date, setDate] = useState<string>();
  const salesQuery = useCounterSalesQuery(date, search);
  const totalsQuery = useCounterTotalsQuery(date);
  const emptyKey = search ? "noMatch" : "empty";
  return (
    <Screen title={t("counterSale.sales.title")}>
      <View className="gap-3 px-4 pb-3">
        <SearchInput placeholder={t("counterSale.sales.search")} onSearch={setSearch} />
        {!search && (
          <DateTimeInput
            mode="date"
            label={t("counterSale.sales.day")}
            value={date ?? totalsQuery.data?.date}
            onChange={setDate}
          />
        )}
      </View>
      <QueryList
        isJoined
        query={{
          ...salesQuery,
          refetch: () => Promise.all([salesQuery.refetch(), totalsQuery.refetch()]),
        }}
        getKey={(sale) => sale.id}
        header={
          !search && (
            <>
              <ErrorBanner error={totalsQuery.error} />
              {totalsQuery.data && <DayTotals methods={totalsQuery.data.methods} />}
            </>
          )
        }
        renderItem={(sale) => <SaleRow sale={sale} isDateShown={!!search} />}
        empty={
          <IllustratedMessage
            illustration={search ? "magnifier" : "polo"}
            title={t(`counterSale.sales.${emptyKey}.title`)}
            message={t(`counterSale.sales.${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}

function SaleRow({ sale, isDateShown }: { sale: Schema<"CounterSale">; isDateShown: boolean }) {
  const { t } = useTranslation();
  const productNames = [...new Set(sale.lines.map((line) => line.name))].join(", ");
  const details = joinDetails(
    isDateShown ? formatDateTime(sale.createdAt) : formatTime(sale.createdAt),
    t(`counterSale.method.${sale.paymentMethod}`),
    sale.returns.length > 0 && t("counterSale.sales.returnCount", { count: sale.returns.length }),
  );
  return (
    <ListRow
      leading={<IconTile {...PAYMENT_METHOD_TILES[sale.paymentMethod]} />}
      title={t("counterSale.detail.title", { number: sale.number })}
      subtitle={`${details}\n${productNames}`}
      trailing={<AppText variant="price">{formatPrice(sale.totalCents)}</AppText>}
      onPress={() => router.push(`/staff/sales/${sale.id}`)}
    />
  );
}
