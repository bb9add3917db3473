import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { ReturnStatusBadge } from "@/components/badges/ReturnStatusBadge";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { ProductImage } from "@/components/ui/ProductImage";
import { useDecideReturnMutation } from "@/hooks/adminOrders";
import { describeAddress } from "@/utils/address";
import { formatDate, formatPrice, joinDetails } from "@/utils/format";

import { ButtonRow, ConfirmedActionButton, Note } from "./cardParts";
import { TextActionButton } from "./TextActionButton";

type ReturnProps = { request: Schema<"ReturnRequest"> };

export function ReturnSummary({ request }: ReturnProps) {
  const { t } = useTranslation();
  const { kind, number, handler, qty, name, variant, schoolName, supplierName } = request;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="label">
          {joinDetails(t(`returns.numbered.${kind}`, { number }), formatDate(request.createdAt))}
        </AppText>
        {request.isHeld ? (
          <Badge tone="warning" label={t("adminOrders.returns.held")} />
        ) : (
          <ReturnStatusBadge status={request.status} />
        )}
      </View>
      <View className="flex-row items-center gap-3">
        <ProductImage product={request} />
        <View className="flex-1">
          <AppText variant="strong">{qty > 1 ? `${qty} × ${name}` : name}</AppText>
          <AppText variant="secondary">
            {joinDetails(request.pupilName, variant && t("common.size", { variant }))}
          </AppText>
          <AppText variant="secondary">
            {t(`adminOrders.returns.handler.${handler}`, { schoolName, supplierName })}
          </AppText>
        </View>
      </View>
    </>
  );
}

/** A request on its order's screen, with the decisions that its status allows. */
export function ReturnCard({ request }: ReturnProps) {
  const { t } = useTranslation();
  const { method, handler, newVariant, pickupAddress } = request;
  const methodName = method === "parcel" && handler === "admin" ? "parcelToSchool" : method;
  return (
    <Card>
      <ReturnSummary request={request} />
      <Note
        label={joinDetails(
          t(`returns.method.${methodName}`),
          newVariant && t("returns.newSizeValue", { variant: newVariant }),
        )}
        text={request.reason}
      />
      {pickupAddress && (
        <Note
          label={t("returns.pickupAddress")}
          text={joinDetails(...Object.values(describeAddress(pickupAddress)))}
        />
      )}
      {!!request.reply && <Note label={t("adminOrders.reply")} text={request.reply} />}
      {request.isHeld && <Banner tone="warning" message={t("adminOrders.returns.heldMessage")} />}
      {!request.closedAt && <ReturnDecisions request={request} />}
    </Card>
  );
}

function ReturnDecisions({ request }: ReturnProps) {
  const { t } = useTranslation();
  const decideInSheet = useDecideReturnMutation(request.id, { isErrorShownInline: true });
  const decide = useDecideReturnMutation(request.id);
  const amount = formatPrice(request.refundCents);
  // A drop-off needs no approval.
  const canApprove = request.status === "requested" && request.handler !== "shop";
  const completion = request.isHeld ? "refund_held" : "receive";
  return (
    <ButtonRow>
      {canApprove && (
        <TextActionButton
          {...t("adminOrders.returns.approve", { returnObjects: true })}
          variant="primary"
          onSubmit={(reply) => decideInSheet.mutateAsync({ decision: "approve", reply })}
        />
      )}
      <ConfirmedActionButton
        {...t(`adminOrders.returns.${completion}`, { returnObjects: true })}
        variant={canApprove ? "tonal" : "primary"}
        message={t(`adminOrders.returns.outcome.${request.kind}`, { amount })}
        onConfirm={() => decide.mutateAsync({ decision: completion })}
      />
      <TextActionButton
        {...t("adminOrders.returns.reject", { returnObjects: true })}
        isRequired
        variant="danger"
        onSubmit={(reply) => decideInSheet.mutateAsync({ decision: "reject", reply })}
      />
    </ButtonRow>
  );
}
