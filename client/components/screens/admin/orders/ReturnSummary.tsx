import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { ReturnStatusBadge } from "@/components/badges/ReturnStatusBadge";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { ProductImage } from "@/components/ui/ProductImage";
import { formatDate, joinDetails } from "@/utils/format";

export function ReturnSummary({ request }: { request: Schema<"ReturnRequest"> }) {
  const { t } = useTranslation();
  const { kind, number, handler, qty, name, variant, schoolName, supplierName } = request;
  const needsDecision = request.isHeld || (handler === "admin" && request.status === "requested");
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="label">
          {joinDetails(t(`returns.numbered.${kind}`, { number }), formatDate(request.createdAt))}
        </AppText>
        {needsDecision ? (
          <Badge tone="info" icon="alert-circle" label={t("adminReturns.needsDecision")} />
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
            {t(`adminReturns.handler.${handler}`, { schoolName, supplierName })}
          </AppText>
        </View>
      </View>
    </>
  );
}
