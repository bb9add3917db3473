import type { Schema } from "@/api/types";
import { groupItems } from "@/utils/collections";

type Product = Schema<"ShopProductSummary">;

export const COLUMN_COUNT = 2;

export type GridRow = { key: string; products: Product[]; section?: "packs" | "extras" };

/** Splits products into rows. With hasSections, the packs and the extras each start a named row. */
export function buildGridRows(products: Product[], hasSections: boolean) {
  const getSection = (product: Product) => (product.minQty ? "packs" : "extras");
  const rows: GridRow[] = [];
  for (const group of groupItems(products, hasSections ? getSection : () => "all")) {
    group.forEach((product, index) => {
      if (index % COLUMN_COUNT !== 0) return;
      rows.push({
        key: product.id,
        products: group.slice(index, index + COLUMN_COUNT),
        section: hasSections && index === 0 ? getSection(product) : undefined,
      });
    });
  }
  return rows;
}
