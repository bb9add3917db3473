import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Badge } from "@/components/ui/Badge";
import type { Tone } from "@/theme/tones";

export const RETURN_STATUS_TONES: Record<Schema<"ReturnStatus">, Tone> = {
  requested: "warning",
  approved: "info",
  received: "info",
  refunded: "brand",
  exchanged: "brand",
  rejected: "danger",
  withdrawn: "neutral",
};

export function ReturnStatusBadge({ status }: { status: Schema<"ReturnStatus"> }) {
  const { t } = useTranslation();
  return <Badge label={t(`returns.status.${status}`)} tone={RETURN_STATUS_TONES[status]} />;
}
