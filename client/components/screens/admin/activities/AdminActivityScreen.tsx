import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { Schema } from "@/api/types";
import { ActivityHeader } from "@/components/cards/ActivityHeader";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { IconNote } from "@/components/ui/IconNote";
import { ROW_CLASSES } from "@/components/ui/ListRow";
import { QueryView } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAdminActivityQuery } from "@/hooks/adminActivities";
import { useShareDownloadMutation } from "@/hooks/files";
import { formatDateRange, getPermittedChanges } from "@/utils/activities";
import { formatDateTime, formatList } from "@/utils/format";

import { RecordSkeleton } from "../common/RecordSkeleton";
import { ArchivalButton } from "./ArchivalButton";
import { SlotOccupancy } from "./SlotOccupancy";

export function AdminActivityScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const activityQuery = useAdminActivityQuery(id);
  const shareDownload = useShareDownloadMutation();
  return (
    <Screen
      title={t("adminActivities.activity")}
      actions={
        activityQuery.data && (
          <IconButton
            icon="create-outline"
            accessibilityLabel={t("common.edit")}
            onPress={() => router.push(`/admin/activities/${id}/edit`)}
          />
        )
      }
    >
      <QueryView query={activityQuery} skeleton={<RecordSkeleton />}>
        {(activity) => (
          <ScrollBody onRefresh={activityQuery.refetch}>
            {activity.status !== "published" && (
              <Banner
                tone="info"
                icon="eye-off-outline"
                message={t(`adminActivities.notice.${activity.status}`)}
              />
            )}
            <ActivitySummary activity={activity} />
            <SectionHeading title={t("adminActivities.slotsAndRosters")} />
            <RowGroup>
              {activity.slots.map((slot) => (
                <Pressable
                  key={slot.id}
                  role="button"
                  onPress={() => router.push(`/admin/activities/${id}/roster?slotId=${slot.id}`)}
                  className={`${ROW_CLASSES} py-4 active:opacity-60`}
                >
                  <View className="flex-1">
                    <SlotOccupancy slot={slot} />
                  </View>
                  <Icon name="chevron-forward" size={18} color="foreground-muted" />
                </Pressable>
              ))}
            </RowGroup>
            <Button
              variant="outline"
              icon="share-outline"
              label={t("adminActivities.roster.export")}
              isBusy={shareDownload.isPending}
              onPress={() =>
                shareDownload.mutate({
                  url: `/admin/activities/${id}/roster/export`,
                  baseName: `${activity.name} ${activity.schoolName}`,
                  extension: "xlsx",
                })
              }
            />
            <ArchivalButton activity={activity} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function ActivitySummary({ activity }: { activity: Schema<"AdminActivity"> }) {
  const { t } = useTranslation();
  const { description, enrolmentOpensAt } = activity;
  const permitted = getPermittedChanges(activity);
  return (
    <Card>
      <ActivityHeader
        name={activity.name}
        category={activity.category}
        subtitle={activity.schoolName}
        monthlyCents={activity.monthlyCents}
      />
      {!!description && <AppText className="text-sm">{description}</AppText>}
      <View className="gap-1.5">
        <IconNote
          icon="calendar-outline"
          text={formatDateRange(activity.startsOn, activity.endsOn)}
        />
        <IconNote
          icon="people-outline"
          text={formatList(activity.yearGroups) || t("adminSettings.yearGroups.all")}
        />
        <IconNote
          icon="swap-horizontal-outline"
          text={t(`activities.terms.permitted.${permitted}`)}
        />
        {permitted !== "none" && (
          <IconNote
            icon="flag-outline"
            text={t("adminActivities.deadline", { count: activity.changeDeadlineDays })}
          />
        )}
        {!!enrolmentOpensAt && (
          <IconNote
            icon="time-outline"
            text={t("adminActivities.opensAt", { time: formatDateTime(enrolmentOpensAt) })}
          />
        )}
      </View>
    </Card>
  );
}
