import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { CopyableValue } from "@/components/cards/CopyableValue";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAdminPaymentQuery, useDecidePaymentMutation } from "@/hooks/adminOrders";
import { showSnackbar } from "@/stores/snackbar";
import type { Tone } from "@/theme/tones";
import { copyToClipboard } from "@/utils/feedback";
import { formatDateTime, formatPrice } from "@/utils/format";

import { RecordSkeleton } from "../common/RecordSkeleton";
import { AmountHeader } from "./AmountHeader";
import { ButtonRow } from "./ButtonRow";
import { BuyerRow } from "./BuyerRow";
import { ConfirmedActionButton } from "./ConfirmedActionButton";
import { HistorySection } from "./HistorySection";
import { RefundCard } from "./RefundCard";

type PaymentProps = { payment: Schema<"AdminPayment"> };

const STATUS_TONES: Record<Schema<"AdminPaymentStatus">, Tone> = {
  pending: "warning",
  approved: "brand",
  declined: "danger",
  cancelled: "neutral",
  expired: "neutral",
};

export function AdminPaymentScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const paymentQuery = useAdminPaymentQuery(id);
  return (
    <Screen title={t("adminPayments.title")}>
      <QueryView query={paymentQuery} skeleton={<RecordSkeleton />}>
        {(payment) => (
          <ScrollBody onRefresh={paymentQuery.refetch}>
            <PaymentSummary payment={payment} />
            {payment.status === "pending" && <PaymentDecisions payment={payment} />}
            {payment.refunds.length > 0 && (
              <SectionHeading title={t("adminPayments.refund.title")} />
            )}
            {payment.refunds.map((refund) => (
              <RefundCard key={refund.id} refund={refund} />
            ))}
            <HistorySection
              entries={[
                {
                  label: t("adminPayments.history.started"),
                  actorName: payment.buyer.fullName,
                  createdAt: payment.createdAt,
                },
                ...payment.actions.map((action) => ({
                  ...action,
                  label: t(`adminPayments.history.${action.kind}`),
                })),
              ]}
            />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function PaymentSummary({ payment }: PaymentProps) {
  const { t } = useTranslation();
  const { status, paymentRef, orderId, orderNumber } = payment;
  return (
    <RowGroup>
      <AmountHeader
        amountCents={payment.amountCents}
        badge={<Badge tone={STATUS_TONES[status]} label={t(`adminPayments.status.${status}`)} />}
        caption={formatDateTime(payment.createdAt)}
      />
      <View className="p-3.5">
        <CopyableValue
          label={t("adminPayments.reference")}
          value={paymentRef}
          copyLabel={t("adminPayments.copyReference")}
          onCopy={() => copyToClipboard(paymentRef, t("common.copied"))}
        />
      </View>
      <BuyerRow buyer={payment.buyer} />
      {!!orderId && (
        <ListRow
          leading={<IconTile icon="receipt-outline" />}
          title={t("orders.number", { number: orderNumber })}
          onPress={() => router.push(`/admin/orders/${orderId}`)}
        />
      )}
    </RowGroup>
  );
}

function PaymentDecisions({ payment }: PaymentProps) {
  const { t } = useTranslation();
  const requery = useDecidePaymentMutation(payment.id);
  const decide = useDecidePaymentMutation(payment.id);
  const textOptions = { returnObjects: true, amount: formatPrice(payment.amountCents) } as const;
  return (
    <Card>
      <Banner tone="warning" message={t("adminPayments.pendingHelp")} />
      <Button
        icon="refresh"
        label={t("adminPayments.requery")}
        isBusy={requery.isPending}
        onPress={() =>
          requery.mutate("requery", {
            onSuccess: () => showSnackbar({ message: t("adminPayments.requeried") }),
          })
        }
      />
      <ButtonRow>
        <ConfirmedActionButton
          {...t("adminPayments.markPaid", textOptions)}
          variant="tonal"
          onConfirm={() => decide.mutateAsync("mark_paid")}
        />
        <ConfirmedActionButton
          {...t("adminPayments.markNotPaid", textOptions)}
          variant="danger"
          onConfirm={() => decide.mutateAsync("mark_not_paid")}
        />
      </ButtonRow>
    </Card>
  );
}
