import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProductImage } from "@/components/ui/ProductImage";
import {
  useRemoveProductImageMutation,
  useUploadProductImageMutation,
} from "@/hooks/adminProducts";
import { showSnackbar } from "@/stores/snackbar";
import { formatPrice } from "@/utils/format";

import { ConfirmedButton } from "../common/ConfirmedButton";
import { pickImage } from "./pickImage";

const MAX_IMAGE_MEGABYTES = 5;

/** A product's name, price and image, with the buttons that change the image. */
export function ProductHeaderCard({ product }: { product: Schema<"AdminProduct"> }) {
  const { t } = useTranslation();
  const uploadImage = useUploadProductImageMutation(product.id);
  const removeImage = useRemoveProductImageMutation(product.id);

  async function replaceImage() {
    const image = await pickImage().catch(() =>
      showSnackbar({ message: t("adminCatalogue.image.unreadable") }),
    );
    if (!image) return;
    if (image.size > MAX_IMAGE_MEGABYTES * 2 ** 20) {
      showSnackbar({ message: t("adminCatalogue.image.tooLarge", { limit: MAX_IMAGE_MEGABYTES }) });
      return;
    }
    uploadImage.mutate(image, {
      onSuccess: () => showSnackbar({ message: t("adminCatalogue.image.saved") }),
    });
  }

  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <ProductImage product={product} height={104} />
        <View className="flex-1">
          <AppText role="heading" variant="section">
            {product.name}
          </AppText>
          <AppText variant="headline">{formatPrice(product.priceCents)}</AppText>
          <AppText variant="secondary">
            {t("adminCatalogue.product.vatIncluded", { value: product.vatRate })}
          </AppText>
        </View>
      </View>
      {!!product.description && <AppText variant="secondary">{product.description}</AppText>}
      <View className="flex-row flex-wrap gap-2">
        <Button
          isSmall
          variant="tonal"
          icon="image-outline"
          label={t(product.imageId ? "adminCatalogue.image.change" : "adminCatalogue.image.add")}
          isBusy={uploadImage.isPending}
          onPress={replaceImage}
        />
        {product.imageId && (
          <ConfirmedButton
            isSmall
            variant="outline"
            label={t("adminCatalogue.image.remove")}
            question={{
              title: t("adminCatalogue.image.removeTitle"),
              message: t("adminCatalogue.image.removeMessage"),
            }}
            successMessage={t("adminCatalogue.image.removed")}
            onConfirm={removeImage.mutateAsync}
          />
        )}
      </View>
    </Card>
  );
}
