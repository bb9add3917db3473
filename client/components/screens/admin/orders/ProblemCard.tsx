import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { RowContent } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { useDecideProblemMutation } from "@/hooks/adminOrders";
import { formatDate, formatPrice, joinDetails } from "@/utils/format";
import { describeOrderLine } from "@/utils/orders";

import { ButtonRow } from "./ButtonRow";
import { Note } from "./Note";
import { TextActionButton } from "./TextActionButton";

type ProblemProps = { problem: Schema<"OrderProblem">; line: Schema<"OrderLine"> };

export function ProblemCard({ problem, line }: ProblemProps) {
  const { t } = useTranslation();
  const isOpen = problem.status === "open";
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="label">
          {joinDetails(t(`adminProblems.kind.${problem.kind}`), formatDate(problem.createdAt))}
        </AppText>
        <Badge
          tone={isOpen ? "info" : "neutral"}
          icon={isOpen ? "alert-circle" : undefined}
          label={t(`adminProblems.status.${problem.status}`)}
        />
      </View>
      <View className="flex-row items-center gap-3">
        <RowContent
          leading={<ProductImage product={line} />}
          title={problem.qty > 1 ? `${problem.qty} × ${line.name}` : line.name}
          subtitle={joinDetails(describeOrderLine(line), t(`orders.status.${line.lineStatus}`))}
        />
      </View>
      {!!problem.description && (
        <Note label={t("adminProblems.description")} text={problem.description} />
      )}
      {!!problem.reply && <Note label={t("adminOrders.reply")} text={problem.reply} />}
      {isOpen && <ProblemDecisions problem={problem} line={line} />}
    </Card>
  );
}

function ProblemDecisions({ problem, line }: ProblemProps) {
  const { t } = useTranslation();
  const decide = useDecideProblemMutation(problem.id);
  const amount = formatPrice(
    Math.min(problem.qty, line.unclaimedQty) * line.returnOptions.unitRefundCents,
  );
  const hasShipped = line.lineStatus === "shipped" || line.lineStatus === "delivered";
  return (
    <ButtonRow>
      <TextActionButton
        {...t("adminProblems.refund", { returnObjects: true, amount })}
        variant="tonal"
        onSubmit={(reply) => decide.mutateAsync({ decision: "refund", reply })}
      />
      {hasShipped && (
        <TextActionButton
          {...t("adminProblems.resend", { returnObjects: true })}
          variant="tonal"
          onSubmit={(reply) => decide.mutateAsync({ decision: "resend", reply })}
        />
      )}
      <TextActionButton
        {...t("adminProblems.decline", { returnObjects: true })}
        isRequired
        variant="danger"
        onSubmit={(reply) => decide.mutateAsync({ decision: "decline", reply })}
      />
    </ButtonRow>
  );
}
