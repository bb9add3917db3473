import { t } from "i18next";

import type { Schema } from "@/api/types";
import { getPermittedChanges } from "@/utils/activities";
import { formatDate } from "@/utils/format";

/** A few words for a card: "Change until 21 Sep". */
export function summarizeChangeTerms(terms: Schema<"EnrolmentTerms">) {
  const permitted = getPermittedChanges(terms);
  if (permitted === "none") return t("activities.terms.noChanges");
  const verb = permitted === "cancelOnly" ? "cancel" : "change";
  return terms.changeDeadline
    ? t(`activities.terms.until.${verb}`, { date: formatDate(terms.changeDeadline) })
    : t(`activities.terms.monthly.${verb}`);
}

/** When changes can be made, in full; undefined if none can. */
export function describeChangeTiming(terms: Schema<"EnrolmentTerms">) {
  if (getPermittedChanges(terms) === "none") return undefined;
  return terms.changeDeadline
    ? t("activities.terms.timingBeforeDeadline", { date: formatDate(terms.changeDeadline) })
    : t("activities.terms.timingMonthly");
}
