import type { Schema } from "@/api/types";
import type { CartLine } from "@/utils/cartLines";

export function buildBookLine(
  book: Schema<"BookListItem">,
  pupilId: string,
  pupilName: string | undefined,
): CartLine {
  const { productId, name, priceCents, imageId, hasLicence } = book;
  return {
    pupilId,
    pupilName,
    productId,
    qty: 1,
    product: { area: "book", name, priceCents, imageId, hasLicence },
  };
}
