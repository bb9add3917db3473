import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAdminOrderQuery } from "@/hooks/adminOrders";
import { describeAddress } from "@/utils/address";
import { joinDetails } from "@/utils/format";
import { groupShipments } from "@/utils/orders";

import { RecordSkeleton } from "../common/RecordSkeleton";
import { NoticeRow } from "./NoticeRow";
import { OrderHistory } from "./OrderHistory";
import { OrderSummary } from "./OrderSummary";
import { ProblemCard } from "./ProblemCard";
import { ReturnCard } from "./ReturnCard";
import { ShipmentSection } from "./ShipmentSection";

export function AdminOrderScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const orderQuery = useAdminOrderQuery(id);
  const number = orderQuery.data?.order.number;
  return (
    <Screen title={number ? t("orders.number", { number }) : t("adminOrders.order")}>
      <QueryView query={orderQuery} skeleton={<RecordSkeleton />}>
        {(detail) => (
          <ScrollBody onRefresh={orderQuery.refetch}>
            <OrderSections detail={detail} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function OrderSections({ detail }: { detail: Schema<"AdminOrder"> }) {
  const { t } = useTranslation();
  const { order } = detail;
  const openPayment = () => router.push(`/admin/payments/${detail.paymentId}`);
  const reviewPayment = { label: t("adminPayments.review"), onPress: openPayment };
  const alertedNotices = detail.notices.filter((notice) => notice.hasFailed || notice.isOverdue);
  const otherNotices = detail.notices.filter((notice) => !alertedNotices.includes(notice));
  return (
    <>
      {order.status === "pending_payment" && (
        <Banner tone="warning" message={t("adminPayments.isPending")} action={reviewPayment} />
      )}
      {detail.hasUnresolvedRefund && (
        <Banner
          tone="danger"
          message={t("adminPayments.hasUnresolvedRefund")}
          action={reviewPayment}
        />
      )}
      <OrderSummary detail={detail} />
      <RequestCards order={order} isOpen title={t("adminOrders.openRequests")} />
      <NoticeSection notices={alertedNotices} title={t("adminOrders.notice.alerted")} />
      <SectionHeading title={t("adminOrders.lines.title")} />
      {groupShipments(order.lines).map((lines) => (
        <ShipmentSection
          key={lines.map((line) => line.id).join()}
          orderId={order.id}
          lines={lines}
          licences={detail.licences}
        />
      ))}
      <RequestCards order={order} isOpen={false} title={t("adminOrders.closedRequests")} />
      <NoticeSection notices={otherNotices} title={t("adminOrders.notice.title")} />
      <SectionHeading title={t("orders.deliveryAndPayment")} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="location-outline" />}
          {...describeAddress(order.addressSnapshot)}
        />
        <ListRow
          leading={<IconTile icon="card-outline" />}
          title={t("adminPayments.title")}
          subtitle={joinDetails(
            order.paymentRef,
            order.refunds.length > 0 &&
              t("adminPayments.refundCount", { count: order.refunds.length }),
          )}
          onPress={openPayment}
        />
      </RowGroup>
      <OrderHistory detail={detail} />
    </>
  );
}

/** The order's reported problems and return requests that are open, or those that are closed. */
function RequestCards({
  order,
  isOpen,
  title,
}: {
  order: Schema<"Order">;
  isOpen: boolean;
  title: string;
}) {
  const problems = order.problems.filter((problem) => (problem.status === "open") === isOpen);
  const requests = order.returns.filter((request) => !request.closedAt === isOpen);
  if (problems.length + requests.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      {problems.map((problem) => {
        const line = order.lines.find(({ id }) => id === problem.orderLineId);
        return line && <ProblemCard key={problem.id} problem={problem} line={line} />;
      })}
      {requests.map((request) => (
        <ReturnCard key={request.id} request={request} />
      ))}
    </>
  );
}

function NoticeSection({ notices, title }: { notices: Schema<"AdminNotice">[]; title: string }) {
  if (notices.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {notices.map((notice) => (
          <NoticeRow key={notice.id} notice={notice} />
        ))}
      </RowGroup>
    </>
  );
}
