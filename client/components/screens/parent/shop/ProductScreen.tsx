import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CartButton } from "@/components/navigation/CartButton";
import { PupilChips } from "@/components/selectors/PupilChips";
import { VariantPicker } from "@/components/selectors/VariantPicker";
import { Banner } from "@/components/ui/Banner";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { InputFrame } from "@/components/ui/InputFrame";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useProductQuery } from "@/hooks/products";
import { usePupilsQuery } from "@/hooks/pupils";
import { findProductPupil } from "@/utils/cartProblems";

import { AddToCartBar } from "./AddToCartBar";
import { LastSizeNote } from "./LastSizeNote";
import { ProductOverview, ProductSkeleton } from "./ProductOverview";
import { PurchaseTerms } from "./PurchaseTerms";

export function ProductScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; pupilId?: string }>();
  const productQuery = useProductQuery(params.id);
  const allPupils = usePupilsQuery().data ?? [];
  const [pupilId, setPupilId] = useState(params.pupilId);
  const [variant, setVariant] = useState<string>();

  if (productQuery.error?.status === 404) {
    return (
      <Screen title={t("common.tabs.shop")}>
        <ScrollBody>
          <IllustratedMessage
            illustration="magnifier"
            title={t("shop.gone.title")}
            message={t("shop.gone.message")}
            action={{ label: t("shop.gone.action"), onPress: () => router.dismissTo("/shop") }}
          />
        </ScrollBody>
      </Screen>
    );
  }

  const { data } = productQuery;
  const pupils = allPupils.filter(({ id }) => data && findProductPupil(data, id));
  const pupil = allPupils.length === 1 ? pupils[0] : pupils.find(({ id }) => id === pupilId);
  const isAlreadyHeld = data && findProductPupil(data, pupil?.id)?.isAlreadyHeld;

  function selectPupil(nextPupilId: string) {
    // A size chosen for one child is rarely the sibling's.
    if (pupil && pupil.id !== nextPupilId) setVariant(undefined);
    setPupilId(nextPupilId);
  }

  return (
    <Screen
      title={t(data ? `shop.areas.${data.area}` : "common.tabs.shop")}
      actions={<CartButton />}
      footer={
        data && (
          <AddToCartBar
            product={data}
            pupil={pupil}
            variant={variant}
            isAlreadyHeld={isAlreadyHeld}
          />
        )
      }
    >
      <QueryView query={productQuery} skeleton={<ProductSkeleton />}>
        {(product) => (
          <ScrollBody onRefresh={productQuery.refetch}>
            <ProductOverview product={product} />
            <InputFrame label={t("shop.whoFor")}>
              <PupilChips pupils={pupils} selectedId={pupil?.id} onSelect={selectPupil} />
            </InputFrame>
            {product.variants.length > 0 && (
              <VariantPicker
                label={t("shop.size")}
                variants={product.variants}
                value={variant}
                onChange={setVariant}
              />
            )}
            {pupil && <LastSizeNote product={product} pupil={pupil} />}
            {pupil && isAlreadyHeld && (
              <Banner
                tone="info"
                icon="information-circle"
                message={t("shop.alreadyHeld", { name: pupil.firstName })}
              />
            )}
            <PurchaseTerms hasLicence={product.hasLicence} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
