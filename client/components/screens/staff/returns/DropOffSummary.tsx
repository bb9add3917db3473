import { useTranslation } from "react-i18next";

import type { DropOff } from "@/hooks/dropOffs";
import { joinDetails } from "@/utils/format";

import { ItemSummary } from "../ItemSummary";

/** The item, how many units, and what the family asked for. */
export function DropOffSummary({ dropOff }: { dropOff: DropOff }) {
  const { t } = useTranslation();
  const { kind, qty, variant, newVariant } = dropOff;

  function describeRequest() {
    if (kind === "return") return t("staffReturns.kind.refund");
    if (newVariant === variant) return t("staffReturns.kind.replacement");
    return t("staffReturns.kind.exchange", { variant: newVariant });
  }

  return (
    <ItemSummary
      item={dropOff}
      subtitle={joinDetails(t("staffReturns.unitCount", { count: qty }), describeRequest())}
    />
  );
}
