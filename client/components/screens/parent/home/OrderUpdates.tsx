import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useCheckout } from "@/hooks/checkout";
import { useOrdersQuery } from "@/hooks/orders";
import { formatPupilNames } from "@/utils/orders";

/** A payment that is still being checked, and the newest order that is on its way. */
export function OrderUpdates() {
  const { t } = useTranslation();
  const isPaymentPending = useCheckout().phase !== "idle";
  const shippedOrder = useOrdersQuery().data?.find((order) => order.status === "shipped");
  if (!isPaymentPending && !shippedOrder) return null;
  return (
    <RowGroup>
      {isPaymentPending && (
        <ListRow
          leading={<IconTile icon="card-outline" tone="warning" />}
          title={t("checkout.checking")}
          onPress={() => router.push("/cart")}
        />
      )}
      {shippedOrder && (
        <ListRow
          leading={<IconTile icon="cube-outline" tone="info" />}
          title={t("home.onItsWay", { names: formatPupilNames(shippedOrder.lines) })}
          subtitle={t("orders.number", { number: shippedOrder.number })}
          onPress={() => router.push(`/orders/${shippedOrder.id}`)}
        />
      )}
    </RowGroup>
  );
}
