import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { sumValues } from "@/utils/collections";
import { formatCount, formatDate, formatPrice } from "@/utils/format";

const CHART_HEIGHT = 92;
const MIN_BAR_HEIGHT = 4;

type SalesDay = Schema<"SalesDay">;

const getTotalCents = (day: SalesDay) => day.onlineCents + day.counterCents;
const getSaleCount = (day: SalesDay) => day.orderCount + day.counterSaleCount;

/** The bars are too narrow to tap, so the whole card opens each day's figures. */
export function SalesCard({ days }: { days: SalesDay[] }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const maxCents = Math.max(1, ...days.map(getTotalCents));
  const saleCount = sumValues(days, getSaleCount);
  return (
    <>
      <Card onPress={() => setIsSheetOpen(true)}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View>
            <AppText variant="secondary">
              {t("overview.sales.title", { dayCount: days.length })}
            </AppText>
            <AppText variant="title">{formatPrice(sumValues(days, getTotalCents))}</AppText>
          </View>
          <View>
            <Badge
              label={t("overview.sales.count", { count: saleCount, total: formatCount(saleCount) })}
            />
          </View>
        </View>
        <View aria-hidden className="gap-1.5">
          <View className="flex-row items-end gap-1.5">
            {days.map((day, index) => (
              <View
                key={day.date}
                className={`flex-1 rounded-md ${index === days.length - 1 ? "bg-brand" : "bg-brand/30"}`}
                style={{
                  height: Math.max(MIN_BAR_HEIGHT, (getTotalCents(day) / maxCents) * CHART_HEIGHT),
                }}
              />
            ))}
          </View>
          <View className="flex-row justify-between">
            <AppText variant="caption">{days[0] && formatDate(days[0].date)}</AppText>
            <AppText variant="caption">{t("overview.sales.today")}</AppText>
          </View>
        </View>
      </Card>
      <Sheet
        title={t("overview.sales.byDay")}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <AppText variant="secondary">{t("overview.sales.note")}</AppText>
        <RowGroup>
          {[...days].reverse().map((day) => (
            <ListRow
              key={day.date}
              title={formatDate(day.date)}
              subtitle={t("overview.sales.split", {
                online: formatPrice(day.onlineCents),
                counter: formatPrice(day.counterCents),
              })}
              trailing={<AppText variant="price">{formatPrice(getTotalCents(day))}</AppText>}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
