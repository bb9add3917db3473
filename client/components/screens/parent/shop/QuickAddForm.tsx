import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { VariantPicker } from "@/components/selectors/VariantPicker";
import { RowContent } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { useProductQuery } from "@/hooks/products";
import type { Pupil } from "@/hooks/pupils";
import { formatPrice } from "@/utils/format";

import { AddToCartBar } from "./AddToCartBar";
import { LastSizeNote } from "./LastSizeNote";

type QuickAddFormProps = { product: Schema<"ShopProductSummary">; pupil: Pupil; onAdded(): void };

/** The size and quantity pickers of a product in the list. It works before the detail has loaded. */
export function QuickAddForm({ product, pupil, onAdded }: QuickAddFormProps) {
  const { t } = useTranslation();
  const detail = useProductQuery(product.id).data;
  const [variant, setVariant] = useState<string>();
  return (
    <>
      <View className="flex-row items-center gap-3">
        <RowContent
          leading={<ProductImage product={product} />}
          title={formatPrice(product.priceCents)}
          subtitle={t("shop.forPupil", { name: pupil.firstName })}
        />
      </View>
      <VariantPicker
        label={t("shop.size")}
        variants={product.variants}
        value={variant}
        onChange={setVariant}
      />
      {detail && <LastSizeNote product={detail} pupil={pupil} />}
      <AddToCartBar product={product} pupil={pupil} variant={variant} onAdded={onAdded} />
    </>
  );
}
