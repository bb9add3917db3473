import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { StatTile } from "@/components/ui/StatTile";
import { useRosterQuery } from "@/hooks/adminActivities";
import { formatCount } from "@/utils/format";

import { RosterRow } from "./RosterRow";
import { SlotOccupancy } from "./SlotOccupancy";
import { useRouteSlot } from "./useRouteSlot";

export function RosterScreen() {
  const { t } = useTranslation();
  const { activityId, slotId, activityQuery, slot } = useRouteSlot();
  const rosterQuery = useRosterQuery(activityId, slotId);
  const activity = activityQuery.data;
  const isFull = !!slot && slot.remainingCapacity + slot.offeredCount <= 0;
  return (
    <Screen
      title={activity?.name ?? t("adminActivities.roster.title")}
      footer={
        rosterQuery.data &&
        activity?.status === "published" && (
          <>
            {isFull && (
              <AppText variant="secondary" className="text-center">
                {t("adminActivities.roster.full")}
              </AppText>
            )}
            <Button
              icon="person-add-outline"
              label={t("adminActivities.enrol.title")}
              isDisabled={isFull}
              onPress={() => router.push(`/admin/activities/${activityId}/enrol?slotId=${slotId}`)}
            />
          </>
        )
      }
    >
      <QueryList
        isJoined
        query={rosterQuery}
        header={slot && <RosterSummary slot={slot} />}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <RosterRow entry={entry} />}
        empty={
          <IllustratedMessage
            illustration="backpack"
            title={t("adminActivities.roster.emptyTitle")}
            message={t("adminActivities.roster.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

function RosterSummary({ slot }: { slot: Schema<"ActivitySlot"> }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SlotOccupancy slot={slot} />
      <View className="flex-row gap-2">
        <StatTile
          tone="brand"
          value={formatCount(slot.enrolledCount)}
          label={t("adminActivities.roster.enrolled")}
        />
        <StatTile
          value={formatCount(slot.remainingCapacity)}
          label={t("adminActivities.roster.free")}
        />
        <StatTile
          tone="info"
          value={formatCount(slot.waitingCount + slot.offeredCount)}
          label={t("adminActivities.roster.waiting")}
        />
      </View>
    </Card>
  );
}
