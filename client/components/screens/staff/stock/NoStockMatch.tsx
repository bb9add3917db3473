import { useTranslation } from "react-i18next";

import { IllustratedMessage } from "@/components/ui/IllustratedMessage";

export function NoStockMatch() {
  const { t } = useTranslation();
  return (
    <IllustratedMessage
      illustration="magnifier"
      title={t("stock.noMatch.title")}
      message={t("stock.noMatch.message")}
    />
  );
}
