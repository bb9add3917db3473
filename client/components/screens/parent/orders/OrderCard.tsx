import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { OrderStatusBadge } from "@/components/badges/OrderStatusBadge";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ProductImage } from "@/components/ui/ProductImage";
import { formatDate, formatPrice, joinDetails } from "@/utils/format";
import { formatPupilNames } from "@/utils/orders";

const MAX_THUMBNAIL_COUNT = 3;

export function OrderCard({ order }: { order: Schema<"OrderSummary"> }) {
  const { t } = useTranslation();
  const hiddenLineCount = order.lines.length - MAX_THUMBNAIL_COUNT;
  return (
    <Card onPress={() => router.push(`/orders/${order.id}`)}>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="strong">{t("orders.number", { number: order.number })}</AppText>
          <OrderStatusBadge status={order.status} />
        </View>
        <AppText variant="secondary">
          {joinDetails(formatDate(order.createdAt), formatPupilNames(order.lines))}
        </AppText>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        {order.lines.slice(0, MAX_THUMBNAIL_COUNT).map((line) => (
          <ProductImage key={line.id} product={line} height={56} />
        ))}
        {hiddenLineCount > 0 && <AppText variant="secondary">+{hiddenLineCount}</AppText>}
        <View className="ml-auto flex-row items-center gap-1">
          <AppText variant="price">{formatPrice(order.totalCents)}</AppText>
          <Icon name="chevron-forward" size={18} color="foreground-muted" />
        </View>
      </View>
    </Card>
  );
}
