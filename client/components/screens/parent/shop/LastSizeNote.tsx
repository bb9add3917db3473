import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { IconNote } from "@/components/ui/IconNote";
import type { Pupil } from "@/hooks/pupils";
import { findProductPupil } from "@/utils/cartProblems";
import { formatDate } from "@/utils/format";

/** The size last bought for the pupil, if there is one. */
export function LastSizeNote({ product, pupil }: { product: Schema<"ShopProduct">; pupil: Pupil }) {
  const { t } = useTranslation();
  const { lastVariant, lastOrderedAt } = findProductPupil(product, pupil.id) ?? {};
  if (!lastVariant) return null;
  const values = { variant: lastVariant, name: pupil.firstName };
  const text = lastOrderedAt
    ? t("shop.lastSizeOwn", { ...values, date: formatDate(lastOrderedAt) })
    : t("shop.lastSize", values);
  return <IconNote icon="time-outline" text={text} />;
}
