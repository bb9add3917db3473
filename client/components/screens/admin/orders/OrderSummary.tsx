import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { OrderStatusBadge } from "@/components/badges/OrderStatusBadge";
import { RowGroup } from "@/components/ui/RowGroup";
import { sumValues } from "@/utils/collections";
import { formatDateTime, formatPrice, joinDetails } from "@/utils/format";

import { AmountHeader } from "./AmountHeader";
import { BuyerRow } from "./BuyerRow";

export function OrderSummary({ detail: { order, buyer } }: { detail: Schema<"AdminOrder"> }) {
  const { t } = useTranslation();
  const refundedCents = sumValues(
    order.refunds.filter((refund) => refund.isConfirmed),
    (refund) => refund.amountCents,
  );
  return (
    <RowGroup>
      <AmountHeader
        amountCents={order.totalCents}
        badge={<OrderStatusBadge status={order.status} />}
        caption={joinDetails(
          formatDateTime(order.createdAt),
          refundedCents > 0 && t("adminOrders.refunded", { amount: formatPrice(refundedCents) }),
        )}
      />
      <BuyerRow buyer={buyer} />
    </RowGroup>
  );
}
