import { useQueryClient } from "@tanstack/react-query";
import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { invalidatePaths } from "@/api/queryKeys";
import { IconButton } from "@/components/ui/IconButton";
import { InlineQueryView } from "@/components/ui/InlineQueryView";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { RowsSkeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import {
  useBookCompletionQuery,
  useLatestAlertsQuery,
  useSalesReportQuery,
  useSetupProgressQuery,
} from "@/hooks/overview";

import { BookCompletionCard } from "./BookCompletionCard";
import { FirstSteps, isSetupComplete } from "./FirstSteps";
import { LatestAlerts } from "./LatestAlerts";
import { SalesCard } from "./SalesCard";
import { Shortcuts } from "./Shortcuts";

/** These have no live events, because every sale would make each administrator recompute them. */
const REPORT_PATHS = ["/admin/reports", "/admin/setup-progress"];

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
            <SkeletonBlock className="h-[72px]" />
            <RowsSkeleton count={3} />
            <SkeletonBlock className="h-[212px]" />
          </>
        }
      >
        {(alerts) => (
          <ScrollBody
            onRefresh={() => invalidatePaths(queryClient, [...REPORT_PATHS, "/admin/alerts"])}
          >
            <Shortcuts />
            {(alerts.totalCount > 0 || !isSettingUp) && <LatestAlerts alerts={alerts} />}
            {isSettingUp && <FirstSteps progress={setupProgress} />}
            <InlineQueryView query={salesQuery}>
              {(days) => <SalesCard days={days} />}
            </InlineQueryView>
            <InlineQueryView query={completionQuery}>
              {(schools) => schools.length > 0 && <BookCompletionCard schools={schools} />}
            </InlineQueryView>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
