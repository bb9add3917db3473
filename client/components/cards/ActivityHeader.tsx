import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { ACTIVITY_CATEGORIES } from "@/theme/activityCategories";
import { useIsLargeText } from "@/theme/fontScale";
import { formatPrice } from "@/utils/format";

type ActivityHeaderProps = {
  name: string;
  category: Schema<"ActivityCategory">;
  subtitle: string;
  monthlyCents: number;
};

export function ActivityHeader({ name, category, subtitle, monthlyCents }: ActivityHeaderProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <IconTile {...ACTIVITY_CATEGORIES[category]} />
      <View className="flex-1">
        <AppText variant="section">{name}</AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </View>
      <View className={isLargeText ? "w-full flex-row items-baseline gap-2" : "items-end"}>
        <AppText variant="price">{formatPrice(monthlyCents)}</AppText>
        <AppText variant="caption">{t("activities.perMonth")}</AppText>
      </View>
    </View>
  );
}
