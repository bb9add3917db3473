import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { PupilSection } from "@/components/cards/PupilSection";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { TimelineSkeleton } from "@/components/ui/Skeleton";
import { useLicencesQuery } from "@/hooks/licences";
import { useOrderQuery } from "@/hooks/orders";
import { groupItems, sumValues } from "@/utils/collections";
import { groupShipments } from "@/utils/orders";

import { OrderLineRow } from "./OrderLineRow";
import { OrderPayment } from "./OrderPayment";
import { OrderReturns } from "./OrderReturns";
import { PaymentConfirmation } from "./PaymentConfirmation";
import { ReceiptButton } from "./ReceiptButton";
import { ReportProblemRow } from "./ReportProblemRow";
import { ReturnFooter } from "./ReturnFooter";
import { ShipmentCard } from "./ShipmentCard";

export function OrderDetailScreen() {
  const { t } = useTranslation();
  const { id: orderId, isJustPaid } = useLocalSearchParams<{ id: string; isJustPaid?: string }>();
  const orderQuery = useOrderQuery(orderId);
  const licencesQuery = useLicencesQuery();
  const loadedOrder = orderQuery.error?.status === 404 ? undefined : orderQuery.data;
  const isPaid = loadedOrder !== undefined && loadedOrder.status !== "pending_payment";
  return (
    <Screen
      title={loadedOrder ? t("orders.number", { number: loadedOrder.number }) : t("orders.title")}
      actions={isPaid && <ReceiptButton order={loadedOrder} />}
      footer={isPaid && loadedOrder.status !== "cancelled" && <ReturnFooter order={loadedOrder} />}
    >
      <QueryView query={orderQuery} skeleton={<TimelineSkeleton />}>
        {(order) => (
          <ScrollBody
            onRefresh={() => Promise.all([orderQuery.refetch(), licencesQuery.refetch()])}
          >
            {isJustPaid && <PaymentConfirmation />}
            {groupShipments(order.lines).map((lines) => (
              <ShipmentCard key={lines[0].id} order={order} lines={lines} />
            ))}
            <OrderReturns requests={order.returns} />
            {groupItems(order.lines, (line) => line.pupilId).map((lines) => (
              <PupilSection
                key={lines[0].pupilId}
                pupilId={lines[0].pupilId}
                pupilName={lines[0].pupilName}
                subtotalCents={sumValues(lines, (line) => line.qty * line.unitCents)}
              >
                {lines.map((line) => (
                  <OrderLineRow
                    key={line.id}
                    line={line}
                    licences={licencesQuery.data?.filter(isForLine(line)) ?? []}
                    problems={order.problems.filter(isForLine(line))}
                  />
                ))}
              </PupilSection>
            ))}
            <ReportProblemRow order={order} />
            <OrderPayment order={order} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function isForLine(line: Schema<"OrderLine">) {
  return ({ orderLineId }: { orderLineId: string }) => orderLineId === line.id;
}
