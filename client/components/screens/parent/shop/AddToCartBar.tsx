import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { QuantityStepper } from "@/components/ui/QuantityStepper";
import type { Pupil } from "@/hooks/pupils";
import { MAX_QTY } from "@/utils/cartLines";
import { isVariantValid } from "@/utils/cartProblems";

import { useAddProduct } from "./useAddProduct";

type AddToCartBarProps = {
  product: Schema<"ShopProductSummary">;
  pupil: Pupil | undefined;
  variant: string | undefined;
  isAlreadyHeld?: boolean;
  onAdded?(): void;
};

/** The quantity and the Add button, which is disabled, with its reason, until the choice is complete. */
export function AddToCartBar({
  product,
  pupil,
  variant,
  isAlreadyHeld,
  onAdded,
}: AddToCartBarProps) {
  const { t } = useTranslation();
  const addProduct = useAddProduct(product);
  const [qty, setQty] = useState(product.minQty ?? 1);
  const disabledReasonKey = getDisabledReasonKey(
    !!pupil,
    isVariantValid(product.variants, variant),
  );

  async function handleAdd() {
    if (pupil && (await addProduct({ pupil, variant, qty, isAlreadyHeld }))) onAdded?.();
  }

  return (
    <View className="gap-2">
      {disabledReasonKey && (
        <AppText variant="secondary" className="text-center">
          {t(disabledReasonKey)}
        </AppText>
      )}
      <View className="flex-row items-center gap-3">
        <QuantityStepper
          isLarge
          itemName={product.name}
          value={qty}
          max={MAX_QTY}
          onChange={setQty}
        />
        <Button
          className="flex-1"
          label={t("shop.addToCart")}
          isDisabled={!!disabledReasonKey}
          onPress={handleAdd}
        />
      </View>
    </View>
  );
}

function getDisabledReasonKey(hasPupil: boolean, hasValidVariant: boolean) {
  if (hasPupil) return hasValidVariant ? undefined : "shop.chooseSize";
  return hasValidVariant ? "shop.choosePupil" : "shop.choosePupilAndSize";
}
