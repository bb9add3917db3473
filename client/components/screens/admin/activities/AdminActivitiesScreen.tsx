import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { ActivityHeader } from "@/components/cards/ActivityHeader";
import { Card } from "@/components/ui/Card";
import { FilterChipRow, SelectChip } from "@/components/ui/FilterChips";
import { IconButton } from "@/components/ui/IconButton";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { useAdminActivitiesQuery } from "@/hooks/adminActivities";
import { useSchoolOptions } from "@/hooks/schools";

import { ListControls } from "../common/ListControls";
import { SlotOccupancy } from "./SlotOccupancy";

const STATUSES = ["published", "draft", "ended", "archived"] as const;

export function AdminActivitiesScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const [schoolId, setSchoolId] = useState<string>();
  const [status, setStatus] = useState<Schema<"ActivityStatus">>("published");
  const schoolOptions = useSchoolOptions();
  const activitiesQuery = useAdminActivitiesQuery({ schoolId, status, search });
  const openForm = () =>
    router.push({ pathname: "/admin/activities/new", params: schoolId ? { schoolId } : {} });
  return (
    <Screen
      isTab
      title={t("common.tabs.activities")}
      actions={
        <>
          <IconButton
            icon="receipt-outline"
            accessibilityLabel={t("adminActivities.statement.title")}
            onPress={() => router.push("/admin/activities/statement")}
          />
          <IconButton icon="add" accessibilityLabel={t("adminActivities.new")} onPress={openForm} />
        </>
      }
    >
      <ListControls>
        <SearchInput placeholder={t("adminActivities.search")} onSearch={setSearch} />
        <FilterChipRow>
          <SelectChip
            label={t("activities.school")}
            options={schoolOptions}
            value={schoolId}
            onChange={setSchoolId}
          />
          <SelectChip
            isRequired
            label={t("adminActivities.status")}
            options={STATUSES.map((value) => ({
              value,
              label: t(`adminActivities.filter.${value}`),
            }))}
            value={status}
            onChange={(value) => setStatus(value ?? "published")}
          />
        </FilterChipRow>
      </ListControls>
      <QueryList
        query={activitiesQuery}
        getKey={(activity) => activity.id}
        renderItem={(activity) => <AdminActivityCard activity={activity} />}
        empty={
          search ? (
            <IllustratedMessage
              illustration="magnifier"
              title={t("adminActivities.noMatch.title")}
              message={t("adminActivities.noMatch.message")}
            />
          ) : (
            <IllustratedMessage
              illustration="ball"
              title={t("adminActivities.empty.title")}
              message={t(`adminActivities.empty.${status}`)}
              action={
                status === "published"
                  ? { label: t("adminActivities.new"), onPress: openForm }
                  : undefined
              }
            />
          )
        }
      />
    </Screen>
  );
}

function AdminActivityCard({ activity }: { activity: Schema<"AdminActivity"> }) {
  return (
    <Card onPress={() => router.push(`/admin/activities/${activity.id}`)}>
      <ActivityHeader
        name={activity.name}
        category={activity.category}
        subtitle={activity.schoolName}
        monthlyCents={activity.monthlyCents}
      />
      {activity.slots.map((slot) => (
        <SlotOccupancy key={slot.id} slot={slot} />
      ))}
    </Card>
  );
}
