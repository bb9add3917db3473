import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { InlineQueryView } from "@/components/ui/InlineQueryView";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useProductBarcodesQuery, useRemoveProductBarcodeMutation } from "@/hooks/adminProducts";
import { requestConfirmation } from "@/stores/confirmation";

export function BarcodesSection({ product }: { product: Schema<"AdminProduct"> }) {
  const { t } = useTranslation();
  const barcodesQuery = useProductBarcodesQuery(product.id);
  const removeBarcode = useRemoveProductBarcodeMutation();

  async function confirmRemoval(barcode: string) {
    const isConfirmed = await requestConfirmation({
      title: t("adminCatalogue.barcodes.removeTitle", { barcode }),
      message: t("adminCatalogue.barcodes.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) removeBarcode.mutate(barcode);
  }

  return (
    <>
      <SectionHeading
        title={t("adminCatalogue.barcodes.title")}
        trailing={
          <Button
            isSmall
            variant="tonal"
            icon="add"
            label={t("common.add")}
            accessibilityLabel={t("adminCatalogue.barcodes.add")}
            onPress={() => router.push(`/admin/products/${product.id}/barcode`)}
          />
        }
      />
      <InlineQueryView query={barcodesQuery}>
        {(barcodes) =>
          barcodes.length === 0 ? (
            <AppText variant="secondary">{t("adminCatalogue.barcodes.empty")}</AppText>
          ) : (
            <RowGroup>
              {barcodes.map(({ barcode, variant }) => (
                <ListRow
                  key={barcode}
                  leading={<Icon name="barcode-outline" size={24} color="foreground-muted" />}
                  title={barcode}
                  subtitle={variant && t("common.size", { variant })}
                  trailing={
                    <IconButton
                      isPlain
                      icon="trash-outline"
                      accessibilityLabel={t("common.removeItem", { name: barcode })}
                      onPress={() => confirmRemoval(barcode)}
                    />
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </InlineQueryView>
    </>
  );
}
