import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { ChipFilter } from "@/components/ui/ChipFilter";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { useFilteredOrdersQuery } from "@/hooks/orders";

import { OrderCard } from "./OrderCard";

const FILTER_STATUSES = ["paid", "sent_to_supplier", "shipped", "delivered", "cancelled"] as const;

export function OrdersScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<Schema<"OrderStatus">>();
  const ordersQuery = useFilteredOrdersQuery(status);
  return (
    <Screen isTab title={t("common.tabs.orders")}>
      <View className="px-4 pb-3">
        <ChipFilter
          accessibilityLabel={t("orders.filter")}
          options={FILTER_STATUSES}
          getLabel={(option) => t(`orders.status.${option}`)}
          value={status}
          onChange={setStatus}
        />
      </View>
      <QueryList
        query={ordersQuery}
        getKey={(order) => order.id}
        renderItem={(order) => <OrderCard order={order} />}
        empty={
          status ? (
            <IllustratedMessage
              illustration="magnifier"
              title={t("orders.noMatch.title")}
              message={t("orders.noMatch.message")}
              action={{
                variant: "tonal",
                label: t("orders.noMatch.action"),
                onPress: () => setStatus(undefined),
              }}
            />
          ) : (
            <IllustratedMessage
              illustration="supplyPack"
              title={t("orders.empty.title")}
              message={t("orders.empty.message")}
              action={{ label: t("common.seeBookLists"), onPress: () => router.navigate("/") }}
            />
          )
        }
      />
    </Screen>
  );
}
