import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { RowContent } from "@/components/ui/ListRow";
import { useDecideRefundMutation } from "@/hooks/adminOrders";
import type { Tone } from "@/theme/tones";
import { formatDate, formatPrice, joinDetails } from "@/utils/format";

import { ButtonRow } from "./ButtonRow";
import { ConfirmedActionButton } from "./ConfirmedActionButton";

const STATUS_TONES: Record<Schema<"AdminRefundStatus">, Tone> = {
  queued: "info",
  submitting: "info",
  unknown: "warning",
  refused: "danger",
  refunded: "brand",
};

export function RefundCard({ refund }: { refund: Schema<"AdminRefund"> }) {
  const { t } = useTranslation();
  const decide = useDecideRefundMutation(refund.id);
  const { status, refusalCode } = refund;
  const amount = formatPrice(refund.amountCents);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <RowContent
          title={amount}
          subtitle={joinDetails(
            refund.name ?? t("adminPayments.refund.latePayment"),
            formatDate(refund.createdAt),
          )}
          trailing={
            <View>
              <Badge
                tone={STATUS_TONES[status]}
                label={t(`adminPayments.refund.status.${status}`)}
              />
            </View>
          }
        />
      </View>
      {(status === "refused" || status === "unknown") && (
        <>
          <Banner
            tone={STATUS_TONES[status]}
            message={t(`adminPayments.refund.help.${status}`, { refusalCode })}
          />
          <ButtonRow>
            <ConfirmedActionButton
              {...t("adminPayments.refund.retry", { returnObjects: true, amount })}
              variant="primary"
              onConfirm={() => decide.mutateAsync("retry")}
            />
            <ConfirmedActionButton
              {...t("adminPayments.refund.markRefunded", { returnObjects: true, amount })}
              variant="tonal"
              onConfirm={() => decide.mutateAsync("mark_refunded")}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}
