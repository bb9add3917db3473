import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { VariantPicker } from "@/components/selectors/VariantPicker";
import { Banner } from "@/components/ui/Banner";
import { Sheet } from "@/components/ui/Sheet";
import { useCartActions } from "@/hooks/cart";
import {
  changeLineVariant,
  sumProductQty,
  toCartProduct,
  updateLine,
  type CartLine,
} from "@/utils/cartLines";
import type { LineProblem } from "@/utils/cartProblems";
import { formatPrice } from "@/utils/format";

type LineProblemBannerProps = {
  line: CartLine;
  problem: LineProblem;
  currentProduct?: Schema<"ShopProduct"> | null;
};

/** Says what blocks a line, and fixes it with one tap. */
export function LineProblemBanner({ line, problem, currentProduct }: LineProblemBannerProps) {
  const { t } = useTranslation();
  const { changeLines, removeWithUndo } = useCartActions();
  const product = currentProduct ? toCartProduct(currentProduct) : line.product;
  const minQty = product.minQty ?? 1;

  function renderWarning(
    message: string,
    label: string,
    getChanges: (lines: CartLine[]) => Partial<CartLine>,
  ) {
    const onPress = () => changeLines((lines) => updateLine(lines, line, getChanges(lines)));
    return <Banner tone="warning" message={message} action={{ label, onPress }} />;
  }

  switch (problem) {
    case "pupilUnlinked":
    case "unavailable":
      return (
        <Banner
          tone="danger"
          message={t(`cart.problem.${problem}`)}
          action={{ label: t("common.remove"), onPress: () => removeWithUndo(line) }}
        />
      );
    case "variantUnavailable":
      return <VariantProblemBanner line={line} variants={currentProduct?.variants ?? []} />;
    case "priceChanged":
      return renderWarning(
        t("cart.problem.priceChanged", {
          oldPrice: formatPrice(line.product.priceCents),
          newPrice: formatPrice(product.priceCents),
        }),
        t("cart.fix.acceptPrice"),
        () => ({ product }),
      );
    case "duplicate":
      return renderWarning(t("cart.problem.duplicate"), t("cart.fix.keepDuplicate"), () => ({
        confirmDuplicate: true,
      }));
    case "belowMinimum":
      return renderWarning(
        t("shop.minimum", { count: minQty }),
        t("cart.fix.raiseQty", { minQty }),
        (lines) => ({ qty: line.qty + minQty - sumProductQty(lines, line) }),
      );
  }
}

function VariantProblemBanner({ line, variants }: { line: CartLine; variants: string[] }) {
  const { t } = useTranslation();
  const { changeLines } = useCartActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectVariant(variant?: string) {
    setIsSheetOpen(false);
    changeLines((lines) => changeLineVariant(lines, line, variant));
  }

  return (
    <>
      <Banner
        tone="warning"
        message={
          line.variant
            ? t("cart.problem.variantUnavailable", { variant: line.variant })
            : t("cart.problem.variantRequired")
        }
        action={
          variants.length > 0
            ? { label: t("cart.fix.chooseVariant"), onPress: () => setIsSheetOpen(true) }
            : { label: t("cart.fix.useOneSize"), onPress: () => selectVariant() }
        }
      />
      <Sheet title={line.product.name} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <VariantPicker
          label={t("shop.size")}
          variants={variants}
          value={undefined}
          onChange={selectVariant}
        />
      </Sheet>
    </>
  );
}
