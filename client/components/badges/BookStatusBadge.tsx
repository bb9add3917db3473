import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Badge, type BadgeProps } from "@/components/ui/Badge";

type DisplayedBookStatus = Schema<"BookStatus"> | "inCart";

const STATUS_BADGES: Record<DisplayedBookStatus, Omit<BadgeProps, "label">> = {
  pending: { tone: "warning" },
  inCart: { tone: "info" },
  ordered: { tone: "brand", icon: "checkmark" },
  owned: { tone: "neutral" },
};

export function BookStatusBadge({ status }: { status: DisplayedBookStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`bookList.status.${status}`)} {...STATUS_BADGES[status]} />;
}
