import { useTranslation } from "react-i18next";

import { IllustratedMessage } from "@/components/ui/IllustratedMessage";

export function NoMatches() {
  const { t } = useTranslation();
  return (
    <IllustratedMessage
      illustration="magnifier"
      title={t("adminSettings.noMatches.title")}
      message={t("adminSettings.noMatches.message")}
    />
  );
}
