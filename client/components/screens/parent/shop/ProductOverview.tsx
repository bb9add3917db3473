import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { IconNote } from "@/components/ui/IconNote";
import { ProductPicture } from "@/components/ui/ProductImage";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import { formatPrice } from "@/utils/format";

export function ProductOverview({ product }: { product: Schema<"ShopProduct"> }) {
  const { t } = useTranslation();
  const { area, sku, minQty = 1 } = product;
  return (
    <>
      <ProductPicture product={product} size="large" />
      <View className="gap-1">
        <View className="flex-row items-start gap-3">
          <AppText role="heading" variant="headline" className="flex-1">
            {product.name}
          </AppText>
          <AppText variant="headline">{formatPrice(product.priceCents)}</AppText>
        </View>
        {!!product.description && <AppText variant="secondary">{product.description}</AppText>}
      </View>
      {product.hasLicence && <IconNote icon="key-outline" text={t("shop.licenceIncluded")} />}
      {area === "book" && !!sku && (
        <IconNote icon="barcode-outline" text={t("shop.isbn", { sku })} />
      )}
      {minQty > 1 && <IconNote icon="layers-outline" text={t("shop.minimum", { count: minQty })} />}
    </>
  );
}

export function ProductSkeleton() {
  return (
    <>
      <SkeletonBlock className="h-72" />
      <SkeletonBlock className="h-7 w-2/3" />
      <SkeletonBlock className="h-4" />
      <SkeletonBlock className="h-4 w-1/2" />
      <SkeletonBlock className="mt-3 h-11" />
    </>
  );
}
