import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Badge } from "@/components/ui/Badge";
import type { Tone } from "@/theme/tones";

export const ORDER_STATUS_TONES: Record<Schema<"OrderStatus">, Tone> = {
  pending_payment: "neutral",
  paid: "brand",
  sent_to_supplier: "warning",
  shipped: "info",
  delivered: "brand",
  cancelled: "neutral",
};

export function OrderStatusBadge({ status }: { status: Schema<"OrderStatus"> }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`orders.status.${status}`)}
      tone={ORDER_STATUS_TONES[status]}
      icon={status === "delivered" ? "checkmark" : undefined}
    />
  );
}
