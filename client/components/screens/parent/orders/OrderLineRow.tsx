import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { OrderStatusBadge } from "@/components/badges/OrderStatusBadge";
import { LicenceCode } from "@/components/cards/LicenceCode";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { ProductImage } from "@/components/ui/ProductImage";
import { useIsLargeText } from "@/theme/fontScale";
import { formatPrice, joinDetails } from "@/utils/format";

import { ProblemNote } from "./ProblemNote";

type OrderLineRowProps = {
  line: Schema<"OrderLine">;
  licences: Schema<"Licence">[];
  problems: Schema<"OrderProblem">[];
};

export function OrderLineRow({ line, licences, problems }: OrderLineRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { variant, qty, unitCents, refundedQty } = line;
  const isReplacement = !!line.originalLineId;
  const isCancelled = line.lineStatus === "cancelled";
  const hasRefund = refundedQty > 0 && !isCancelled;

  return (
    <View className="gap-3 px-3.5 py-3">
      <View className="flex-row flex-wrap items-center gap-3">
        <ProductImage product={line} />
        <View className="flex-1">
          <AppText variant="strong">{line.name}</AppText>
          <AppText variant="secondary">
            {joinDetails(
              variant && t("common.size", { variant }),
              isReplacement
                ? t("common.itemCount", { count: qty })
                : `${qty} × ${formatPrice(unitCents)}`,
            )}
          </AppText>
          {(isReplacement || isCancelled || hasRefund) && (
            <View className="mt-1 flex-row flex-wrap gap-1">
              {isReplacement && <Badge tone="info" label={t("orders.replacement")} />}
              {isCancelled && <OrderStatusBadge status="cancelled" />}
              {hasRefund && (
                <Badge
                  icon="arrow-undo-outline"
                  label={t("orders.refundedUnits", { count: refundedQty })}
                />
              )}
            </View>
          )}
        </View>
        <AppText
          variant={isReplacement ? "secondary" : "price"}
          className={isLargeText ? "w-full text-right" : ""}
        >
          {isReplacement ? t("orders.noCharge") : formatPrice(qty * unitCents)}
        </AppText>
      </View>
      {licences.map((licence) => (
        <LicenceCode key={licence.id} licence={licence} />
      ))}
      {problems
        .filter((problem) => problem.status !== "withdrawn")
        .map((problem) => (
          <ProblemNote key={problem.id} problem={problem} itemName={line.name} />
        ))}
    </View>
  );
}
