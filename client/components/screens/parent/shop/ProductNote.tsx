import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import type { Pupil } from "@/hooks/pupils";
import { findProductPupil } from "@/utils/cartProblems";
import { formatDate } from "@/utils/format";

export function ProductNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={17} color="foreground-muted" />
      <AppText variant="secondary" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

/** The size last bought for the pupil, if there is one. */
export function LastSizeNote({ product, pupil }: { product: Schema<"ShopProduct">; pupil: Pupil }) {
  const { t } = useTranslation();
  const { lastVariant, lastOrderedAt } = findProductPupil(product, pupil.id) ?? {};
  if (!lastVariant) return null;
  const values = { variant: lastVariant, name: pupil.firstName };
  const text = lastOrderedAt
    ? t("shop.lastSizeOwn", { ...values, date: formatDate(lastOrderedAt) })
    : t("shop.lastSize", values);
  return <ProductNote icon="time-outline" text={text} />;
}
