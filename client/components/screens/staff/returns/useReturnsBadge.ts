import { useTranslation } from "react-i18next";

import { useOpenDropOffsPageQuery } from "@/hooks/dropOffs";

const MAX_BADGE_COUNT = 9;

/** The Returns tab's count of drop-offs to receive: none, "1" to "9", or "9+". */
export function useReturnsBadge() {
  const { t } = useTranslation();
  const page = useOpenDropOffsPageQuery(MAX_BADGE_COUNT).data;
  if (!page?.items.length) return undefined;
  const text = `${page.items.length}${page.nextCursor ? "+" : ""}`;
  return { text, description: t("staffReturns.openCount", { total: text }) };
}
