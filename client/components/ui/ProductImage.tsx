import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";

import { buildImageUrl } from "@/api/images";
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

function useImageUrl(imageId: string | null | undefined, size: Schema<"ImageSize">) {
  const { api } = useServices();
  return imageId ? buildImageUrl(api.baseUrl, imageId, size) : undefined;
}

type ProductPictureProps = Pick<ProductImageProps, "product"> & { size: Schema<"ImageSize"> };

/** A product's picture at its parent's width, with a placeholder if it has none or it fails to load. */
export function ProductPicture({ product: { area, imageId }, size }: ProductPictureProps) {
  const imageUrl = useImageUrl(imageId, size);
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View
      style={{ aspectRatio: 1.1 }}
      className="w-full items-center justify-center overflow-hidden rounded-xl bg-surface-muted"
    >
      {imageUrl && imageUrl !== failedUrl ? (
        <Image
          accessibilityLabel=""
          source={imageUrl}
          recyclingKey={imageId}
          contentFit="cover"
          onError={() => setFailedUrl(imageUrl)}
          className={area === "book" ? "aspect-[3/4] h-[84%] rounded-md" : "h-full w-full"}
        />
      ) : (
        <View className="aspect-square h-3/5 items-center justify-center rounded-full bg-brand-subtle">
          <Icon name={PLACEHOLDER_ICONS[area]} size={size === "large" ? 80 : 38} color="brand" />
        </View>
      )}
    </View>
  );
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
