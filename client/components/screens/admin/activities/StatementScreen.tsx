import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { ActivitySchoolChips } from "@/components/selectors/ActivitySchoolChips";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { StatTile } from "@/components/ui/StatTile";
import { useStatementQuery } from "@/hooks/adminActivities";
import { useShareDownloadMutation } from "@/hooks/files";
import { ACTIVITY_CATEGORIES } from "@/theme/activityCategories";
import { capitalizeText, formatMonth } from "@/utils/activities";
import { sumValues } from "@/utils/collections";
import { DATE_TIME_CODECS } from "@/utils/dateTime";
import { formatCount, formatPrice, joinDetails } from "@/utils/format";

/** The first day of the month that is monthOffset months from the current one. */
function getFirstDay(monthOffset: number) {
  const today = new Date();
  return DATE_TIME_CODECS.date.serialize(
    new Date(today.getFullYear(), today.getMonth() + monthOffset),
  );
}

export function StatementScreen() {
  const { t } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const [schoolId, setSchoolId] = useState<string>();
  const firstDay = getFirstDay(monthOffset);
  const filter = { month: firstDay.slice(0, "2027-10".length), schoolId };
  const statementQuery = useStatementQuery(filter);
  const shareDownload = useShareDownloadMutation();
  const totals = statementQuery.data ?? [];
  return (
    <Screen
      title={t("adminActivities.statement.title")}
      footer={
        totals.length > 0 && (
          <Button
            icon="share-outline"
            label={t("adminActivities.statement.export")}
            isBusy={shareDownload.isPending}
            onPress={() =>
              shareDownload.mutate({
                url: "/admin/activity-statement/export",
                params: filter,
                baseName: t("adminActivities.statement.fileName", { month: filter.month }),
                extension: "xlsx",
              })
            }
          />
        )
      }
    >
      <View className="gap-3 px-4 pb-3">
        <View className="flex-row items-center rounded-xl border border-border bg-surface">
          <IconButton
            isPlain
            icon="chevron-back"
            accessibilityLabel={t("adminActivities.statement.previous")}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <AppText variant="strong" aria-live="polite" className="flex-1 text-center">
            {capitalizeText(formatMonth(firstDay))}
          </AppText>
          <IconButton
            isPlain
            icon="chevron-forward"
            accessibilityLabel={t("adminActivities.statement.next")}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </View>
        <ActivitySchoolChips selectedId={schoolId} onSelect={setSchoolId} />
      </View>
      <QueryList
        isJoined
        query={statementQuery}
        header={totals.length > 0 && <StatementSummary totals={totals} />}
        getKey={(total) => total.activityId}
        renderItem={(total) => (
          <ListRow
            leading={<IconTile {...ACTIVITY_CATEGORIES[total.category]} />}
            title={total.activityName}
            subtitle={joinDetails(
              total.schoolName,
              t("adminActivities.statement.pupilCount", { count: total.pupilCount }),
            )}
            trailing={<AppText variant="price">{formatPrice(total.totalCents)}</AppText>}
          />
        )}
        empty={
          <IllustratedMessage
            illustration="notebook"
            title={t("adminActivities.statement.emptyTitle")}
            message={t("adminActivities.statement.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

function StatementSummary({ totals }: { totals: Schema<"ActivityStatementTotal">[] }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      <StatTile
        tone="brand"
        value={formatPrice(sumValues(totals, (total) => total.totalCents))}
        label={t("adminActivities.statement.toBill")}
      />
      <StatTile
        value={formatCount(sumValues(totals, (total) => total.pupilCount))}
        label={t("adminActivities.statement.enrolments")}
      />
    </View>
  );
}
