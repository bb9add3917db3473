import type { Schema } from "@/api/types";
import { groupItems } from "@/utils/collections";

/** Groups the lines that travel together. Replacements come first, as the latest thing to follow. */
export function groupShipments(lines: Schema<"OrderLine">[]) {
  const replacements = lines.filter((line) => line.originalLineId).reverse();
  const paidLines = lines.filter((line) => !line.originalLineId);
  return [
    ...groupItems(replacements, (line) => line.id),
    ...groupItems(paidLines, (line) => [line.supplierId, line.lineStatus, line.tracking].join()),
  ];
}
