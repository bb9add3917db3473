import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { formatCount } from "@/utils/format";

import { AlertRow } from "./AlertRow";

export function LatestAlerts({ alerts: { items, totalCount } }: { alerts: Schema<"AlertPage"> }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {items.map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
      {totalCount === 0 && (
        <ListRow
          leading={<IconTile icon="checkmark-done-outline" tone="brand" />}
          title={t("overview.alerts.empty.title")}
          subtitle={t("overview.alerts.empty.message")}
        />
      )}
      {totalCount > items.length && (
        <Button
          variant="text"
          label={t("overview.alerts.seeAll", { total: formatCount(totalCount) })}
          onPress={() => router.push("/admin/alerts")}
        />
      )}
    </RowGroup>
  );
}
