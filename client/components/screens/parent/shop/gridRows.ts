import type { Schema } from "@/api/types";

type Product = Schema<"ShopProductSummary">;

export const COLUMN_COUNT = 2;

export type GridRow = {
  key: string;
  products: Product[];
  columnCount: number;
  /** Set on the first row of a section. */
  section?: "packs" | "extras";
};

/** Splits products into rows. With hasSections, packs come first and each takes a whole row. */
export function buildGridRows(
  products: Product[],
  { hasSections, columnCount }: { hasSections: boolean; columnCount: number },
) {
  if (!hasSections) return splitIntoRows(products, columnCount);
  const packs = products.filter((product) => product.minQty);
  const extras = products.filter((product) => !product.minQty);
  return [...splitIntoRows(packs, 1, "packs"), ...splitIntoRows(extras, columnCount, "extras")];
}

function splitIntoRows(products: Product[], columnCount: number, section?: GridRow["section"]) {
  const rows: GridRow[] = [];
  products.forEach((product, index) => {
    if (index % columnCount !== 0) return;
    rows.push({
      key: product.id,
      products: products.slice(index, index + columnCount),
      columnCount,
      section: index === 0 ? section : undefined,
    });
  });
  return rows;
}
