import { Image } from "expo-image";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { useServices } from "@/services/ServicesContext";

import { Icon, type IconName } from "./Icon";

const PLACEHOLDER_ICONS: Record<Schema<"Area">, IconName> = {
  book: "book-outline",
  supply: "pencil-outline",
  uniform: "shirt-outline",
};

type ProductImageProps = {
  product: { area: Schema<"Area">; imageId?: string | null };
  /** In points. A book is three quarters as wide; anything else is square. */
  height?: number;
};

export function useImageUrl(imageId: string | null | undefined, size: Schema<"ImageSize">) {
  const { api } = useServices();
  return imageId ? `${api.baseUrl}/images/${imageId}/${size}` : undefined;
}

/** A product's thumbnail. The area's icon shows while it loads, and if the product has no image. */
export function ProductImage({ product: { area, imageId }, height = 64 }: ProductImageProps) {
  const imageUrl = useImageUrl(imageId, "small");
  const isBook = area === "book";
  return (
    <View
      style={{ height, width: isBook ? height * 0.75 : height }}
      className={`items-center justify-center overflow-hidden bg-surface-muted ${isBook ? "rounded-md" : "rounded-xl"}`}
    >
      <Icon name={PLACEHOLDER_ICONS[area]} size={height * 0.4} color="foreground-muted" />
      {imageUrl && (
        <Image
          accessibilityLabel=""
          source={imageUrl}
          recyclingKey={imageId}
          contentFit="cover"
          className="absolute inset-0"
        />
      )}
    </View>
  );
}
