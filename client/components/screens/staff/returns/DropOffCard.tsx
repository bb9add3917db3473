import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import type { DropOff } from "@/hooks/dropOffs";
import { formatDate, joinDetails } from "@/utils/format";

import { DropOffSummary } from "./DropOffSummary";

const CLOSED_STATUS_TONES = {
  received: "info",
  refunded: "brand",
  exchanged: "brand",
  rejected: "danger",
  withdrawn: "neutral",
} as const;

type DropOffCardProps = { dropOff: DropOff; onReceive(): void; onReject(): void };

export function DropOffCard({ dropOff, onReceive, onReject }: DropOffCardProps) {
  const { t } = useTranslation();
  const { number, status, disposition, supplierName } = dropOff;
  const isOpen = status === "requested" || status === "approved";
  return (
    <Card className="p-3.5">
      <View>
        <View className="flex-row items-start gap-2">
          <AppText variant="section" className="flex-1">
            {dropOff.pupilName}
          </AppText>
          {!isOpen && (
            <Badge label={t(`staffReturns.status.${status}`)} tone={CLOSED_STATUS_TONES[status]} />
          )}
        </View>
        <AppText variant="secondary">
          {joinDetails(
            number,
            t("staffReturns.order", { number: dropOff.orderNumber }),
            formatDate(dropOff.createdAt),
          )}
        </AppText>
      </View>
      <DropOffSummary dropOff={dropOff} />
      <Banner icon="chatbubble-outline" message={dropOff.reason} />
      {disposition && (
        <AppText variant="secondary">
          {t(`staffReturns.disposition.${disposition}.done`, { supplier: supplierName })}
        </AppText>
      )}
      {dropOff.isHeld && <Banner tone="warning" message={t("staffReturns.held")} />}
      {status === "rejected" && (
        <AppText variant="secondary">
          {t("staffReturns.reject.recorded", { reason: dropOff.reply })}
        </AppText>
      )}
      {isOpen && (
        <View className="flex-row gap-2">
          <Button
            variant="outline"
            label={t("staffReturns.reject.action")}
            accessibilityLabel={`${t("staffReturns.reject.action")}: ${number}`}
            onPress={onReject}
            className="min-h-11 flex-1"
          />
          <Button
            icon="checkmark"
            label={t("staffReturns.receive.action")}
            accessibilityLabel={`${t("staffReturns.receive.action")}: ${number}`}
            onPress={onReceive}
            className="min-h-11 flex-1"
          />
        </View>
      )}
    </Card>
  );
}
