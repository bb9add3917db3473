import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { ORDER_STATUS_TONES, OrderStatusBadge } from "@/components/badges/OrderStatusBadge";
import { CopyableValue } from "@/components/cards/CopyableValue";
import { Timeline } from "@/components/cards/Timeline";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { useConfirmDeliveryMutation } from "@/hooks/orders";
import { showSnackbar } from "@/stores/snackbar";
import { sumValues } from "@/utils/collections";
import { copyToClipboard, playSuccessHaptic } from "@/utils/feedback";
import { formatList, joinDetails } from "@/utils/format";

const TIMELINE_STATUSES = ["paid", "sent_to_supplier", "shipped", "delivered"] as const;

type OrderLine = Schema<"OrderLine">;
type ShipmentCardProps = { order: Schema<"Order">; lines: [OrderLine, ...OrderLine[]] };

/** The progress of one group of groupShipments. */
export function ShipmentCard({ order, lines }: ShipmentCardProps) {
  const { t } = useTranslation();
  const { id: firstLineId, supplierId, supplierName, lineStatus: status, tracking } = lines[0];
  const isPartial = order.lines.some(
    (line) => line.supplierId === supplierId && !lines.includes(line),
  );
  const statusIndex = TIMELINE_STATUSES.findIndex((step) => step === status);
  const events = order.events.filter((event) => event.lineIds.includes(firstLineId));
  const steps = TIMELINE_STATUSES.map((step, index) => ({
    label: t(
      step === "paid" && lines[0].originalLineId
        ? "orders.replacementOrdered"
        : `orders.status.${step}`,
    ),
    isComplete: index <= statusIndex,
    instant: events.filter((event) => event.status === step).at(-1)?.createdAt,
  }));
  return (
    <Card className="gap-3.5">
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
              isPartial
                ? formatList([...new Set(lines.map((line) => line.name))])
                : t("common.itemCount", { count: sumValues(lines, (line) => line.qty) }),
            )}
          </AppText>
        </View>
      </View>
      {status !== "cancelled" && <Timeline steps={steps} />}
      {!!tracking && status !== "cancelled" && (
        <CopyableValue
          label={t("orders.tracking")}
          value={tracking}
          copyLabel={t("orders.copyTracking")}
          onCopy={() => copyToClipboard(tracking, t("common.copied"))}
        />
      )}
      {status === "shipped" && <ConfirmDeliveryButton order={order} lines={lines} />}
      {lines.some((line) => line.isDeliveryAssumed) && (
        <AppText variant="secondary">{t("orders.deliveryAssumed")}</AppText>
      )}
    </Card>
  );
}

function ConfirmDeliveryButton({ order, lines }: ShipmentCardProps) {
  const { t } = useTranslation();
  const confirmDelivery = useConfirmDeliveryMutation(order.id);

  function acknowledgeDelivery() {
    playSuccessHaptic();
    showSnackbar({ message: t("orders.deliveryConfirmed") });
  }

  return (
    <Button
      variant="tonal"
      label={t("orders.confirmDelivery")}
      accessibilityLabel={t("orders.confirmDeliveryFrom", { supplierName: lines[0].supplierName })}
      isBusy={confirmDelivery.isPending}
      onPress={() =>
        confirmDelivery.mutate(
          lines.map((line) => line.id),
          { onSuccess: acknowledgeDelivery },
        )
      }
    />
  );
}
