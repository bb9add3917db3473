import type { Schema } from "@/api/types";

import { sumValues } from "./collections";

export const MAX_QTY = 99;
export const MAX_LINE_COUNT = 200;

/** What the cart shows of a product, stored with the line so that the cart opens offline. */
export type CartProduct = {
  area: Schema<"Area">;
  name: string;
  priceCents: number;
  imageId?: string;
  hasLicence: boolean;
  minQty?: number;
};

export type CartLineIdentity = { pupilId: string; productId: string; variant?: string };

export type CartLine = CartLineIdentity & {
  qty: number;
  confirmDuplicate?: boolean;
  /** Heads the line in the cart once its pupil is no longer linked. */
  pupilName?: string;
  product: CartProduct;
};

export function getLineKey({ pupilId, productId, variant }: CartLineIdentity) {
  return `${pupilId}/${productId}/${variant ?? ""}`;
}

export function findLine<Line extends CartLineIdentity>(lines: Line[], identity: CartLineIdentity) {
  return lines.find((line) => getLineKey(line) === getLineKey(identity));
}

/** Changes one line and keeps the others' identity, so that their rows do not re-render. */
export function updateLine(
  lines: CartLine[],
  identity: CartLineIdentity,
  changes: Partial<CartLine>,
) {
  return lines.map((line) =>
    getLineKey(line) === getLineKey(identity) ? { ...line, ...changes } : line,
  );
}

export function removeLine(lines: CartLine[], identity: CartLineIdentity) {
  return lines.filter((line) => getLineKey(line) !== getLineKey(identity));
}

/** Appends a line, or adds its quantity to the line for the same pupil, product and variant. */
export function addLine(lines: CartLine[], added: CartLine) {
  const existing = findLine(lines, added);
  if (!existing) return [...lines, added];
  return updateLine(lines, added, { ...added, qty: Math.min(existing.qty + added.qty, MAX_QTY) });
}

/** Subtracts what was paid for. Whatever was added during the payment stays. */
export function subtractPaidLines(lines: CartLine[], paidLines: Schema<"CartLine">[]) {
  return lines
    .map((line) => ({ ...line, qty: line.qty - (findLine(paidLines, line)?.qty ?? 0) }))
    .filter((line) => line.qty > 0);
}

export function sumLineCents(lines: CartLine[]) {
  return sumValues(lines, (line) => line.qty * line.product.priceCents);
}

export function toRequestLine(line: CartLine): Schema<"CartLine"> {
  const { pupilId, productId, variant, qty, confirmDuplicate, product } = line;
  return {
    pupilId,
    productId,
    variant,
    qty,
    confirmDuplicate,
    expectedUnitCents: product.priceCents,
  };
}

/** One pupil's quantity of a product across its variants, which is what a pack's minimum applies to. */
export function sumProductQty(lines: CartLine[], { pupilId, productId }: CartLineIdentity) {
  return sumValues(lines, (line) =>
    line.pupilId === pupilId && line.productId === productId ? line.qty : 0,
  );
}

/** Puts a line in another size, merging it into that size's line if there is one. */
export function changeLineVariant(lines: CartLine[], line: CartLine, variant: string | undefined) {
  const changed = { ...line, variant };
  return findLine(lines, changed)
    ? addLine(removeLine(lines, line), changed)
    : updateLine(lines, line, { variant });
}

/** Undoes a removal, unless the same line has been added again since. */
export function restoreLine(lines: CartLine[], line: CartLine, index: number) {
  return findLine(lines, line) ? lines : [...lines.slice(0, index), line, ...lines.slice(index)];
}

export function toCartProduct(product: Schema<"ShopProductSummary">): CartProduct {
  const { area, name, priceCents, imageId, hasLicence, minQty } = product;
  return { area, name, priceCents, imageId, hasLicence, minQty };
}
