import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { ORDER_STATUS_TONES, OrderStatusBadge } from "@/components/badges/OrderStatusBadge";
import { CopyableValue } from "@/components/cards/CopyableValue";
import { Timeline } from "@/components/cards/Timeline";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { sumValues } from "@/utils/collections";
import { copyToClipboard } from "@/utils/feedback";
import { joinDetails } from "@/utils/format";

const TIMELINE_STATUSES = ["paid", "sent_to_supplier", "shipped", "delivered"] as const;
const STATUSES_BY_PROGRESS = ["pending_payment", ...TIMELINE_STATUSES] as const;

type ShipmentCardProps = {
  lines: [Schema<"OrderLine">, ...Schema<"OrderLine">[]];
  events: Schema<"OrderEvent">[];
};

/** The progress of one supplier's lines, which is that of the least advanced one. */
export function ShipmentCard({ lines, events }: ShipmentCardProps) {
  const { t } = useTranslation();
  const { supplierId, supplierName } = lines[0];
  const statusIndex = STATUSES_BY_PROGRESS.findIndex((candidate) =>
    lines.some((line) => line.lineStatus === candidate),
  );
  const status = STATUSES_BY_PROGRESS[statusIndex] ?? "cancelled";
  const trackingTexts = [...new Set(lines.flatMap((line) => line.tracking ?? []))];
  const steps = TIMELINE_STATUSES.map((step, index) => ({
    label: t(`orders.status.${step}`),
    isComplete: index < statusIndex,
    instant: events
      .filter((event) => event.supplierId === supplierId && event.status === step)
      .at(-1)?.createdAt,
  }));
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon="cube-outline" tone={ORDER_STATUS_TONES[status]} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="section">{t(`orders.headline.${status}`)}</AppText>
            <OrderStatusBadge status={status} />
          </View>
          <AppText variant="secondary">
            {joinDetails(
              supplierName,
              t("common.itemCount", { count: sumValues(lines, (line) => line.qty) }),
            )}
          </AppText>
        </View>
      </View>
      {status !== "cancelled" && <Timeline steps={steps} />}
      {trackingTexts.map((tracking) => (
        <CopyableValue
          key={tracking}
          label={t("orders.tracking")}
          value={tracking}
          copyLabel={t("orders.copyTracking")}
          onCopy={() => copyToClipboard(tracking, t("common.copied"))}
        />
      ))}
    </Card>
  );
}
