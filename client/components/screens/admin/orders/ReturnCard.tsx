import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { useDecideReturnMutation } from "@/hooks/adminOrders";
import { describeAddress } from "@/utils/address";
import { formatPrice, joinDetails } from "@/utils/format";

import { ButtonRow } from "./ButtonRow";
import { ConfirmedActionButton } from "./ConfirmedActionButton";
import { Note } from "./Note";
import { ReturnSummary } from "./ReturnSummary";
import { TextActionButton } from "./TextActionButton";

type ReturnProps = { request: Schema<"ReturnRequest"> };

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
      {request.isHeld && <Banner tone="warning" message={t("adminReturns.heldMessage")} />}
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
          {...t("adminReturns.approve", { returnObjects: true })}
          variant="primary"
          onSubmit={(reply) => decideInSheet.mutateAsync({ decision: "approve", reply })}
        />
      )}
      <ConfirmedActionButton
        {...t(`adminReturns.${completion}`, { returnObjects: true })}
        variant={canApprove ? "tonal" : "primary"}
        message={t(`adminReturns.outcome.${request.kind}`, { amount })}
        onConfirm={() => decide.mutateAsync({ decision: completion })}
      />
      <TextActionButton
        {...t("adminReturns.reject", { returnObjects: true })}
        isRequired
        variant="danger"
        onSubmit={(reply) => decideInSheet.mutateAsync({ decision: "reject", reply })}
      />
    </ButtonRow>
  );
}
