import { t } from "i18next";

import { getFirstName, joinDetails } from "@/utils/format";

type DescribedLine = { pupilName: string; variant: string; originalLineId?: string };

/** "Lucía · Size 8": what tells two lines of one product apart. */
export function describeOrderLine({ pupilName, variant, originalLineId }: DescribedLine) {
  return joinDetails(
    getFirstName(pupilName),
    variant && t("common.size", { variant }),
    originalLineId && t("orders.replacement"),
  );
}
