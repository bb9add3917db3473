import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Badge } from "@/components/ui/Badge";
import type { Tone } from "@/theme/tones";

const STATUS_TONES: Record<Schema<"AccountStatus">, Tone> = {
  not_invited: "warning",
  invited: "info",
  active: "brand",
  deactivated: "neutral",
  anonymised: "neutral",
};

export function AccountStatusBadge({ status }: { status: Schema<"AccountStatus"> }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`adminPeople.status.${status}`)} />;
}
