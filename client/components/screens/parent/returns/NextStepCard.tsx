import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { RETURN_STATUS_TONES } from "@/components/badges/ReturnStatusBadge";
import { CopyableValue } from "@/components/cards/CopyableValue";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { copyToClipboard } from "@/utils/feedback";
import { formatPrice } from "@/utils/format";

const STEP_ICONS = {
  dropOff: "storefront-outline",
  awaitApproval: "time-outline",
  sendParcel: "cube-outline",
  awaitPickup: "home-outline",
  held: "time-outline",
  received: "card-outline",
  refunded: "checkmark-circle-outline",
  exchanged: "swap-horizontal-outline",
  rejected: "close-circle-outline",
  withdrawn: "arrow-undo-outline",
} satisfies Record<string, IconName>;

function getNextStep({ status, method, isHeld }: Schema<"ReturnRequest">): keyof typeof STEP_ICONS {
  if (isHeld) return "held";
  if (status !== "requested" && status !== "approved") return status;
  if (method === "shop") return "dropOff";
  if (status === "requested") return "awaitApproval";
  return method === "parcel" ? "sendParcel" : "awaitPickup";
}

/** What the parent has to do now, or how the request ended. */
export function NextStepCard({ request }: { request: Schema<"ReturnRequest"> }) {
  const { t } = useTranslation();
  const { schoolName, supplierName, status, reply } = request;
  const step = getNextStep(request);
  const isHandledBySupplier = request.handler === "supplier";
  const params = {
    schoolName,
    supplierName,
    handlerName: isHandledBySupplier ? supplierName : schoolName,
    amount: formatPrice(request.refundCents),
  };
  const isParentsTurn = step === "dropOff" || step === "sendParcel" || step === "awaitPickup";
  const returnAddress =
    step === "sendParcel" && isHandledBySupplier && request.supplierReturnAddress;
  // The school answers for a return that it handles, and for a supplier that gave no address.
  const isSchoolTheContact =
    request.handler === "admin" || (step === "sendParcel" && !returnAddress);
  const copyableValues = [
    {
      label: t("returns.reference"),
      copyLabel: t("returns.copyReference"),
      value: isParentsTurn && request.number,
    },
    {
      label: t("returns.sendTo"),
      copyLabel: t("returns.copyAddress"),
      value: returnAddress,
    },
    {
      label: t("returns.schoolPhone"),
      copyLabel: t("returns.copyPhone"),
      value: isParentsTurn && isSchoolTheContact && request.schoolPhone,
    },
  ];
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={STEP_ICONS[step]} tone={RETURN_STATUS_TONES[status]} />
        <AppText role="heading" variant="section" className="flex-1">
          {t(`returns.nextStep.${step}.title`, params)}
        </AppText>
      </View>
      {!!reply && (
        <Banner
          tone={RETURN_STATUS_TONES[status]}
          icon="chatbubble-outline"
          message={t(status === "rejected" ? "returns.rejectionReason" : "returns.instructions", {
            text: reply,
          })}
        />
      )}
      <AppText>{t(`returns.nextStep.${step}.message`, params)}</AppText>
      {copyableValues.map(
        ({ value, ...labels }) =>
          !!value && (
            <CopyableValue
              key={labels.label}
              {...labels}
              value={value}
              onCopy={() => copyToClipboard(value, t("common.copied"))}
            />
          ),
      )}
    </Card>
  );
}
