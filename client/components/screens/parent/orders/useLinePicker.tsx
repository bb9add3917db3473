import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { ListRow } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { describeOrderLine } from "@/utils/orders";

type OrderLine = Schema<"OrderLine">;

/** Opens the form at `pathname` for one of the order's lines, and asks which if there are several. */
export function useLinePicker(
  order: Schema<"Order">,
  pathname: "/returns/new" | "/problems/new",
  getDisabledReason: (line: OrderLine) => string | undefined,
) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openForm(line: OrderLine) {
    setIsOpen(false);
    router.push({ pathname, params: { orderId: order.id, lineId: line.id } });
  }

  function chooseLine() {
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
  return { chooseLine, sheet };
}
