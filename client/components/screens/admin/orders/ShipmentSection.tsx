import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { OrderStatusBadge } from "@/components/badges/OrderStatusBadge";
import { AppText } from "@/components/ui/AppText";
import { RowGroup } from "@/components/ui/RowGroup";
import {
  useCancelLinesMutation,
  useDeliverLinesMutation,
  useShipLinesMutation,
} from "@/hooks/adminOrders";
import { sumValues } from "@/utils/collections";
import { formatList, formatPrice, joinDetails } from "@/utils/format";

import { AdminLineRow } from "./AdminLineRow";
import { ButtonRow } from "./ButtonRow";
import { ConfirmedActionButton } from "./ConfirmedActionButton";
import { TextActionButton } from "./TextActionButton";

type OrderLine = Schema<"OrderLine">;

type ShipmentSectionProps = {
  orderId: string;
  lines: [OrderLine, ...OrderLine[]];
  licences: Schema<"AdminLicence">[];
};

/** One group of groupShipments. Its buttons act on the checked lines, which are all of them at first. */
export function ShipmentSection({ orderId, lines, licences }: ShipmentSectionProps) {
  const { t } = useTranslation();
  const [uncheckedIds, setUncheckedIds] = useState<string[]>([]);
  const { supplierName, lineStatus: status, tracking } = lines[0];
  const hasActions = status === "paid" || status === "sent_to_supplier" || status === "shipped";
  const isSelectable = hasActions && lines.length > 1;
  const checkedLines = lines.filter((line) => !isSelectable || !uncheckedIds.includes(line.id));

  function toggleLine(lineId: string) {
    setUncheckedIds((ids) =>
      ids.includes(lineId) ? ids.filter((id) => id !== lineId) : [...ids, lineId],
    );
  }

  return (
    <RowGroup>
      <View className="px-3.5 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText role="heading" variant="strong">
            {supplierName}
          </AppText>
          <OrderStatusBadge status={status} />
        </View>
        {!!tracking && (
          <AppText selectable variant="secondary">
            {joinDetails(t("orders.tracking"), tracking)}
          </AppText>
        )}
      </View>
      {lines.map((line) => (
        <AdminLineRow
          key={line.id}
          line={line}
          licences={licences.filter((licence) => licence.orderLineId === line.id)}
          selection={
            isSelectable
              ? { isChecked: checkedLines.includes(line), onToggle: () => toggleLine(line.id) }
              : undefined
          }
        />
      ))}
      {hasActions && (
        <View className="p-3.5">
          {checkedLines.length === 0 ? (
            <AppText variant="secondary">{t("adminOrders.lines.choose")}</AppText>
          ) : (
            <LineActions orderId={orderId} lines={checkedLines} isShipped={status === "shipped"} />
          )}
        </View>
      )}
    </RowGroup>
  );
}

function LineActions({
  orderId,
  lines,
  isShipped,
}: {
  orderId: string;
  lines: OrderLine[];
  isShipped: boolean;
}) {
  const { t } = useTranslation();
  const shipLines = useShipLinesMutation(orderId);
  const deliverLines = useDeliverLinesMutation(orderId);
  const cancelLines = useCancelLinesMutation(orderId);
  const lineIds = lines.map((line) => line.id);
  const names = formatList(lines.map((line) => line.name));
  const amount = formatPrice(
    sumValues(lines, (line) => line.unclaimedQty * line.returnOptions.unitRefundCents),
  );
  return (
    <ButtonRow>
      {isShipped ? (
        <ConfirmedActionButton
          {...t("adminOrders.lines.deliver", { returnObjects: true, names })}
          variant="tonal"
          onConfirm={() => deliverLines.mutateAsync(lineIds)}
        />
      ) : (
        <TextActionButton
          {...t("adminOrders.lines.ship", { returnObjects: true, names })}
          isRequired
          isSingleLine
          variant="tonal"
          onSubmit={(tracking) => shipLines.mutateAsync({ lineIds, tracking })}
        />
      )}
      <ConfirmedActionButton
        {...t("adminOrders.lines.cancel", { returnObjects: true, names, amount })}
        variant="danger"
        onConfirm={() => cancelLines.mutateAsync(lineIds)}
      />
    </ButtonRow>
  );
}
