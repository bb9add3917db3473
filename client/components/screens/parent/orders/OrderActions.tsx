import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";

import { describeOrderLine } from "./describeOrderLine";

type Order = Schema<"Order">;
type OrderLine = Schema<"OrderLine">;

/** The pinned "Return/exchange" button. If one reason rules out every line, it shows that reason. */
export function ReturnFooter({ order }: { order: Order }) {
  const { t } = useTranslation();
  const getDisabledReason = (line: OrderLine) => line.returnOptions.returnDisabledReason;
  const picker = useLinePicker(order, "/returns/new", getDisabledReason);
  const reasons = new Set(
    order.lines.filter((line) => line.lineStatus !== "cancelled").map(getDisabledReason),
  );
  const commonReason = reasons.size === 1 ? [...reasons][0] : undefined;
  return (
    <>
      <Button label={t("returns.start")} isDisabled={!!commonReason} onPress={picker.open} />
      {!!commonReason && (
        <AppText variant="caption" className="text-center">
          {commonReason}
        </AppText>
      )}
      {picker.sheet}
    </>
  );
}

export function ReportProblemRow({ order }: { order: Order }) {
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
          onPress={picker.open}
        />
      </RowGroup>
      {picker.sheet}
    </>
  );
}

/** Opens the form at `pathname` for one of the order's lines, and asks which if there are several. */
function useLinePicker(
  order: Order,
  pathname: "/returns/new" | "/problems/new",
  getDisabledReason: (line: OrderLine) => string | undefined,
) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openForm(line: OrderLine) {
    setIsOpen(false);
    router.push({ pathname, params: { orderId: order.id, lineId: line.id } });
  }

  function open() {
    const [firstLine, secondLine] = order.lines;
    if (firstLine && !secondLine) openForm(firstLine);
    else setIsOpen(true);
  }

  const sheet = (
    <Sheet title={t("orders.chooseItem")} isOpen={isOpen} onClose={() => setIsOpen(false)}>
      <RowGroup>
        {order.lines.map((line) => {
          const disabledReason = getDisabledReason(line);
          return (
            <ListRow
              key={line.id}
              leading={<ProductImage product={line} height={48} />}
              title={line.name}
              subtitle={[describeOrderLine(line), disabledReason].filter(Boolean).join("\n")}
              onPress={disabledReason ? undefined : () => openForm(line)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
  return { open, sheet };
}
