import type { Schema } from "@/api/types";
import type { CartLine } from "@/utils/cartLines";

export function buildBookLine(pupilId: string, book: Schema<"BookListItem">): CartLine {
  const { productId, name, priceCents, imageId, hasLicence } = book;
  return {
    pupilId,
    productId,
    qty: 1,
    product: { area: "book", name, priceCents, imageId, hasLicence },
  };
}
