import type { Schema } from "@/api/types";

import { sumProductQty, type CartLine } from "./cartLines";

/** `null` is a product that is no longer on sale; a missing key is one that was not checked yet. */
export type CartProductsById = Record<string, Schema<"ShopProduct"> | null>;

export type LineProblem =
  | "pupilUnlinked"
  | "unavailable"
  | "variantUnavailable"
  | "priceChanged"
  | "duplicate"
  | "belowMinimum";

type CartState = {
  lines: CartLine[];
  productsById: CartProductsById;
  /** Undefined while the pupils load. */
  linkedPupilIds: string[] | undefined;
};

/** The first reason for which the server would refuse the line, as far as the device knows. */
export function findLineProblem(
  line: CartLine,
  { lines, productsById, linkedPupilIds }: CartState,
): LineProblem | undefined {
  if (linkedPupilIds && !linkedPupilIds.includes(line.pupilId)) return "pupilUnlinked";
  const product = productsById[line.productId];
  if (product === null) return "unavailable";
  if (product) {
    const pupil = findProductPupil(product, line.pupilId);
    if (!pupil) return "unavailable";
    if (!isVariantValid(product.variants, line.variant)) return "variantUnavailable";
    if (product.priceCents !== line.product.priceCents) return "priceChanged";
    if (pupil.isAlreadyHeld && !line.confirmDuplicate) return "duplicate";
  }
  const { minQty = 1 } = product ?? line.product;
  return sumProductQty(lines, line) < minQty ? "belowMinimum" : undefined;
}

export function findProductPupil(product: Schema<"ShopProduct">, pupilId: string | undefined) {
  return product.pupils.find((pupil) => pupil.pupilId === pupilId);
}

/** A product without variants takes none. */
export function isVariantValid(variants: string[], variant: string | undefined) {
  return variant ? variants.includes(variant) : variants.length === 0;
}
