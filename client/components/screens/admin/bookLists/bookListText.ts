import { t } from "i18next";

import type { Schema } from "@/api/types";
import { formatSchoolYear, joinDetails } from "@/utils/format";

export function buildSchoolYearOptions(years: Schema<"SchoolYear">[]) {
  return years.map(({ startYear, status }) => ({
    value: startYear,
    label: formatSchoolYear(startYear),
    subtitle: t(`adminCatalogue.bookList.yearStatus.${status}`),
  }));
}

export function describeBookCounts(requiredCount: number, optionalCount: number) {
  const counts = joinDetails(
    requiredCount > 0 && t("adminCatalogue.bookList.requiredCount", { count: requiredCount }),
    optionalCount > 0 && t("adminCatalogue.bookList.optionalCount", { count: optionalCount }),
  );
  return counts || t("adminCatalogue.bookList.noBooks");
}
