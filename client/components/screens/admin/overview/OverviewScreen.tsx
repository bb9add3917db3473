import { useQueryClient } from "@tanstack/react-query";
import { router, useFocusEffect, type Href } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { invalidatePaths } from "@/api/queryKeys";
import type { Schema } from "@/api/types";
import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SkeletonBlock } from "@/components/ui/Skeleton";
import {
  useBookCompletionQuery,
  useLatestAlertsQuery,
  useSalesReportQuery,
  useSetupProgressQuery,
} from "@/hooks/overview";
import { formatCount } from "@/utils/format";

import { SectionQueryView } from "../common/SectionQueryView";
import { AlertRow } from "./AlertRow";
import { BookCompletionCard } from "./BookCompletionCard";
import { FirstSteps, isSetupComplete } from "./FirstSteps";
import { SalesCard } from "./SalesCard";

/** These have no live events, because every sale would make each administrator recompute them. */
const REPORT_PATHS = ["/admin/reports", "/admin/setup-progress"];

const LINKS: { name: "orders" | "returns" | "export"; icon: IconName; href: Href }[] = [
  { name: "orders", icon: "receipt-outline", href: "/admin/orders" },
  { name: "returns", icon: "arrow-undo-outline", href: "/admin/returns" },
  { name: "export", icon: "download-outline", href: "/admin/accounting-export" },
];

export function OverviewScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const alertsQuery = useLatestAlertsQuery();
  const salesQuery = useSalesReportQuery();
  const completionQuery = useBookCompletionQuery();
  const { data: setupProgress } = useSetupProgressQuery();
  const isSettingUp = !!setupProgress && !isSetupComplete(setupProgress);

  useFocusEffect(useCallback(() => void invalidatePaths(queryClient, REPORT_PATHS), [queryClient]));

  return (
    <Screen
      isTab
      title={t("common.tabs.overview")}
      actions={
        <IconButton
          icon="search-outline"
          accessibilityLabel={t("overview.searchOrders")}
          onPress={() =>
            router.push({ pathname: "/admin/orders", params: { isSearching: "true" } })
          }
        />
      }
    >
      <QueryView
        query={alertsQuery}
        skeleton={
          <>
            <SkeletonBlock className="h-[136px]" />
            <SkeletonBlock className="h-[212px]" />
            <SkeletonBlock className="h-[240px]" />
          </>
        }
      >
        {(alerts) => (
          <ScrollBody
            onRefresh={() => invalidatePaths(queryClient, [...REPORT_PATHS, "/admin/alerts"])}
          >
            {(alerts.totalCount > 0 || !isSettingUp) && <LatestAlerts alerts={alerts} />}
            {isSettingUp && <FirstSteps progress={setupProgress} />}
            <SectionQueryView query={salesQuery}>
              {(days) => <SalesCard days={days} />}
            </SectionQueryView>
            <SectionQueryView query={completionQuery}>
              {(schools) => schools.length > 0 && <BookCompletionCard schools={schools} />}
            </SectionQueryView>
            <RowGroup>
              {LINKS.map(({ name, icon, href }) => (
                <ListRow
                  key={name}
                  leading={<IconTile icon={icon} tone="brand" />}
                  title={t(`overview.links.${name}.title`)}
                  subtitle={t(`overview.links.${name}.subtitle`)}
                  onPress={() => router.push(href)}
                />
              ))}
            </RowGroup>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function LatestAlerts({ alerts: { items, totalCount } }: { alerts: Schema<"AlertPage"> }) {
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
