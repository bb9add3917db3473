import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { describeAddress } from "@/utils/address";
import { formatDate, formatPrice, joinDetails } from "@/utils/format";

/** An order's address, its total and each of its refunds. */
export function OrderPayment({ order }: { order: Schema<"Order"> }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t("orders.deliveryAndPayment")} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="location-outline" />}
          {...describeAddress(order.addressSnapshot)}
        />
        <ListRow
          leading={<IconTile icon="card-outline" />}
          title={t("common.total")}
          subtitle={t("cart.included")}
          trailing={<AppText variant="price">{formatPrice(order.totalCents)}</AppText>}
        />
        {order.refunds.map(({ id, orderLineId, amountCents, isConfirmed, createdAt }) => (
          <ListRow
            key={id}
            leading={
              isConfirmed ? (
                <IconTile icon="arrow-undo-outline" tone="brand" />
              ) : (
                <IconTile icon="time-outline" tone="warning" />
              )
            }
            title={t(isConfirmed ? "orders.refundConfirmed" : "orders.refundPending")}
            subtitle={joinDetails(
              order.lines.find((line) => line.id === orderLineId)?.name,
              formatDate(createdAt),
            )}
            trailing={<AppText variant="price">−{formatPrice(amountCents)}</AppText>}
          />
        ))}
      </RowGroup>
    </>
  );
}
