import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";

import { useLinePicker } from "./useLinePicker";

export function ReportProblemRow({ order }: { order: Schema<"Order"> }) {
  const { t } = useTranslation();
  const picker = useLinePicker(order, "/problems/new", (line) => {
    if (line.problemKinds.length > 0) return undefined;
    const isReported = order.problems.some(
      ({ orderLineId, status }) => orderLineId === line.id && status === "open",
    );
    return t(isReported ? "orders.problem.alreadyOpen" : "orders.problem.unavailable");
  });
  if (order.lines.every((line) => line.problemKinds.length === 0)) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="help-buoy-outline" />}
          title={t("orders.problem.title")}
          subtitle={t("orders.problem.entryHint")}
          onPress={picker.chooseLine}
        />
      </RowGroup>
      {picker.sheet}
    </>
  );
}
