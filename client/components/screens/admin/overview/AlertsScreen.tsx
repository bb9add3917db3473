import { useTranslation } from "react-i18next";

import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { useAlertsQuery } from "@/hooks/overview";

import { AlertRow } from "./AlertRow";

export function AlertsScreen() {
  const { t } = useTranslation();
  const alertsQuery = useAlertsQuery();
  return (
    <Screen title={t("overview.alerts.title")}>
      <QueryList
        isJoined
        query={alertsQuery}
        getKey={(alert) => alert.id}
        renderItem={(alert) => <AlertRow isDetailed alert={alert} />}
        empty={
          <IllustratedMessage
            illustration="bell"
            title={t("overview.alerts.empty.title")}
            message={t("overview.alerts.empty.message")}
          />
        }
      />
    </Screen>
  );
}
