import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { formatList } from "@/utils/format";

import { HistorySection } from "./HistorySection";

export function OrderHistory({ detail }: { detail: Schema<"AdminOrder"> }) {
  const { t } = useTranslation();
  const { order, buyer, actions } = detail;
  const formatLineNames = (lineIds: string[]) =>
    formatList(order.lines.filter((line) => lineIds.includes(line.id)).map((line) => line.name));

  const placementEntry = {
    label: t("adminOrders.history.placed"),
    actorName: buyer.fullName,
    createdAt: order.createdAt,
  };
  // No account causes this status, so it has an event and no action.
  const noticeEntries = order.events
    .filter((event) => event.status === "sent_to_supplier")
    .map(({ supplierId, createdAt }) => ({
      label: t("adminOrders.history.sentToSupplier"),
      detail: order.lines.find((line) => line.supplierId === supplierId)?.supplierName,
      createdAt,
    }));
  const actionEntries = actions.map((action) => ({
    ...action,
    label: t(`adminOrders.history.order.${action.kind}`),
    detail: formatLineNames(action.lineIds),
  }));
  const laterEntries = [...actionEntries, ...noticeEntries].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  return <HistorySection entries={[placementEntry, ...laterEntries]} />;
}
