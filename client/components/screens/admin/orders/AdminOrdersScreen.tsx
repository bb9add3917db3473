import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { Schema } from "@/api/types";
import { ORDER_STATUS_TONES, OrderStatusBadge } from "@/components/badges/OrderStatusBadge";
import { AppText } from "@/components/ui/AppText";
import { ChipFilter } from "@/components/ui/ChipFilter";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { useAdminOrdersQuery } from "@/hooks/adminOrders";
import { formatDate, formatList, formatPrice, joinDetails } from "@/utils/format";

import { ListControls } from "../common/ListControls";
import { NoMatches } from "../common/NoMatches";

const STATUSES = Object.keys(ORDER_STATUS_TONES) as Schema<"OrderStatus">[];

export function AdminOrdersScreen() {
  const { t } = useTranslation();
  const { isSearching } = useLocalSearchParams<{ isSearching?: string }>();
  const [search, setSearch] = useState("");
  const [status, setStatus] = useState<Schema<"OrderStatus">>();
  const ordersQuery = useAdminOrdersQuery(search, status);
  return (
    <Screen title={t("common.tabs.orders")}>
      <ListControls>
        <SearchInput
          autoFocus={!!isSearching}
          placeholder={t("adminOrders.search")}
          onSearch={setSearch}
        />
        <ChipFilter
          accessibilityLabel={t("orders.filter")}
          options={STATUSES}
          getLabel={(option) => t(`orders.status.${option}`)}
          value={status}
          onChange={setStatus}
        />
      </ListControls>
      <QueryList
        isJoined
        query={ordersQuery}
        getKey={(order) => order.id}
        renderItem={(order) => <OrderRow order={order} />}
        empty={
          search || status ? (
            <NoMatches />
          ) : (
            <IllustratedMessage
              illustration="case"
              title={t("orders.empty.title")}
              message={t("adminOrders.noOrders")}
            />
          )
        }
      />
    </Screen>
  );
}

function OrderRow({ order }: { order: Schema<"AdminOrderSummary"> }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/admin/orders/${order.id}`)}
      className="gap-0.5 px-3.5 py-3 active:opacity-60"
    >
      <View className="flex-row gap-3">
        <AppText variant="strong" className="flex-1">
          {order.buyerName}
        </AppText>
        <AppText variant="price">{formatPrice(order.totalCents)}</AppText>
      </View>
      <AppText variant="secondary" numberOfLines={1}>
        {t("adminOrders.forPupils", { names: formatList(order.pupilNames) })}
      </AppText>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="secondary">
          {joinDetails(order.number, formatDate(order.createdAt))}
        </AppText>
        <OrderStatusBadge status={order.status} />
      </View>
    </Pressable>
  );
}
