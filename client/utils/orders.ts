import { t } from "i18next";

import type { Schema } from "@/api/types";

import { groupItems } from "./collections";
import { formatList, getFirstName, joinDetails } from "./format";

/** "Marc and Nora": the pupils whom an order's lines are for. */
export function formatPupilNames(lines: { pupilName: string }[]) {
  return formatList([...new Set(lines.map((line) => getFirstName(line.pupilName)))]);
}

type DescribedLine = { pupilName: string; variant: string; originalLineId?: string };

/** "Lucía · Size 8": what tells two lines of one product apart. */
export function describeOrderLine({ pupilName, variant, originalLineId }: DescribedLine) {
  return joinDetails(
    getFirstName(pupilName),
    variant && t("common.size", { variant }),
    originalLineId && t("orders.replacement"),
  );
}

/** Groups the lines that travel together. Replacements come first, as the latest thing to follow. */
export function groupShipments(lines: Schema<"OrderLine">[]) {
  const replacements = lines.filter((line) => line.originalLineId).reverse();
  const paidLines = lines.filter((line) => !line.originalLineId);
  return [
    ...groupItems(replacements, (line) => line.id),
    ...groupItems(paidLines, (line) => [line.supplierId, line.lineStatus, line.tracking].join()),
  ];
}
