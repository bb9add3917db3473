import { View } from "react-native";

import type { Schema } from "@/api/types";
import { ProductImage } from "@/components/ui/ProductImage";

type ProductThumbnailProps = { product: { area?: Schema<"Area">; imageId?: string } };

/** A row's image, in a fixed width so that books and other products line up. The default is a book. */
export function ProductThumbnail({ product: { area = "book", imageId } }: ProductThumbnailProps) {
  return (
    <View className="w-12 items-center">
      <ProductImage product={{ area, imageId }} height={area === "book" ? 56 : 48} />
    </View>
  );
}
