import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Timeline } from "@/components/cards/Timeline";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { TimelineSkeleton } from "@/components/ui/Skeleton";
import { useReturnQuery, useWithdrawReturnMutation } from "@/hooks/returns";
import { requestConfirmation } from "@/stores/confirmation";
import { showSnackbar } from "@/stores/snackbar";
import { describeAddress } from "@/utils/address";
import { joinDetails } from "@/utils/format";
import { describeOrderLine } from "@/utils/orders";

import { NextStepCard } from "./NextStepCard";
import { getMethodLabel, METHOD_ICONS } from "./returnMethods";

type ReturnRequest = Schema<"ReturnRequest">;

export function ReturnDetailScreen() {
  const { t } = useTranslation();
  const { id: returnId } = useLocalSearchParams<{ id: string }>();
  const returnQuery = useReturnQuery(returnId);
  const { kind, number } = returnQuery.data ?? {};
  return (
    <Screen title={kind ? t(`returns.numbered.${kind}`, { number }) : t("returns.title")}>
      <QueryView query={returnQuery} skeleton={<TimelineSkeleton />}>
        {(request) => (
          <ScrollBody onRefresh={returnQuery.refetch}>
            <NextStepCard request={request} />
            <Card>
              <Timeline
                steps={listSteps(request).map(({ status, instant }) => ({
                  label: t(`returns.status.${status}`),
                  isComplete: !!instant,
                  instant,
                }))}
              />
            </Card>
            <RequestSummary request={request} />
            {request.canWithdraw && <WithdrawButton returnId={request.id} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

/** The steps that a request took and those that are still ahead of it. */
function listSteps(request: ReturnRequest) {
  const { status, kind, method } = request;
  const isAbandoned = status === "rejected" || status === "withdrawn";
  const outcome = isAbandoned ? status : kind === "exchange" ? "exchanged" : "refunded";
  const steps: { status: ReturnRequest["status"]; instant?: string; isAhead?: boolean }[] = [
    { status: "requested", instant: request.createdAt },
    {
      status: "approved",
      instant: request.approvedAt,
      isAhead: status === "requested" && method !== "shop",
    },
    { status: "received", instant: request.receivedAt, isAhead: !isAbandoned },
    { status: outcome, instant: status === outcome ? request.closedAt : undefined, isAhead: true },
  ];
  return steps.filter((step) => step.instant || step.isAhead);
}

function RequestSummary({ request }: { request: ReturnRequest }) {
  const { t } = useTranslation();
  const { name, qty, newVariant, method, pickupAddress } = request;
  return (
    <RowGroup>
      <ListRow
        leading={<ProductImage product={request} height={44} />}
        title={qty > 1 ? `${qty} × ${name}` : name}
        subtitle={joinDetails(
          describeOrderLine(request),
          newVariant && t("returns.newSizeValue", { variant: newVariant }),
        )}
      />
      <ListRow
        leading={<IconTile icon="chatbubble-outline" />}
        title={t("returns.reason")}
        subtitle={request.reason}
      />
      <ListRow
        leading={<IconTile icon={METHOD_ICONS[method]} />}
        title={getMethodLabel(method, request.handler === "supplier")}
        subtitle={pickupAddress && describeAddress(pickupAddress).title}
      />
      <ListRow
        leading={<IconTile icon="receipt-outline" />}
        title={t("returns.viewOrder")}
        subtitle={request.orderNumber}
        onPress={() => router.dismissTo(`/orders/${request.orderId}`)}
      />
    </RowGroup>
  );
}

function WithdrawButton({ returnId }: { returnId: string }) {
  const { t } = useTranslation();
  const withdrawReturn = useWithdrawReturnMutation(returnId);

  async function confirmWithdrawal() {
    const isConfirmed = await requestConfirmation({
      title: t("returns.withdrawTitle"),
      message: t("returns.withdrawMessage"),
      confirmLabel: t("returns.withdrawConfirm"),
      cancelLabel: t("returns.keep"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    withdrawReturn.mutate(undefined, {
      onSuccess: () => showSnackbar({ message: t("returns.withdrawn") }),
    });
  }

  return (
    <Button
      variant="outline"
      label={t("returns.withdraw")}
      isBusy={withdrawReturn.isPending}
      onPress={confirmWithdrawal}
    />
  );
}
