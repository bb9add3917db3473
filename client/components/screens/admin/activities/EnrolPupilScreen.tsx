import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { QueryView } from "@/components/ui/QueryView";
import { RadioRow } from "@/components/ui/RadioRow";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useAdminEnrolMutation, useRosterQuery } from "@/hooks/adminActivities";
import { useAdminPupilsQuery } from "@/hooks/adminPupils";
import { showSnackbar } from "@/stores/snackbar";
import { formatSlot } from "@/utils/activities";
import { joinDetails } from "@/utils/format";
import { navigateBack } from "@/utils/navigation";

import { useRouteSlot } from "./useRouteSlot";

export function EnrolPupilScreen() {
  const { t } = useTranslation();
  const { slotId, activityQuery, slot } = useRouteSlot();
  const activity = activityQuery.data;
  const enrol = useAdminEnrolMutation();
  const [pupil, setPupil] = useState<Schema<"AdminPupil">>();

  function submitEnrolment({ id: pupilId, fullName: name }: Schema<"AdminPupil">) {
    enrol.mutate(
      { pupilId, slotId },
      {
        onSuccess: ({ activityName }) => {
          showSnackbar({ message: t("activities.enrol.done", { name, activity: activityName }) });
          navigateBack();
        },
      },
    );
  }

  return (
    <Screen
      title={t("adminActivities.enrol.title")}
      footer={
        pupil && (
          <>
            <ErrorBanner error={enrol.error} />
            <Button
              label={t("activities.enrol.action", { name: pupil.fullName })}
              isBusy={enrol.isPending}
              onPress={() => submitEnrolment(pupil)}
            />
          </>
        )
      }
    >
      {/* The list has its own offline banner, which a QueryView around it would repeat. */}
      {activity ? (
        <PupilSearch
          activity={activity}
          caption={joinDetails(activity.name, activity.schoolName, slot && formatSlot(slot))}
          selectedId={pupil?.id}
          onSelect={(selected) => {
            enrol.reset();
            setPupil(selected);
          }}
        />
      ) : (
        <QueryView query={activityQuery} skeleton={<RowsSkeleton />}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}

type PupilSearchProps = {
  activity: Schema<"AdminActivity">;
  caption: string;
  selectedId: string | undefined;
  onSelect(pupil: Schema<"AdminPupil">): void;
};

function PupilSearch({ activity, caption, selectedId, onSelect }: PupilSearchProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const pupilsQuery = useAdminPupilsQuery({ search, schoolId: activity.schoolId });
  const roster = useRosterQuery(activity.id).data ?? [];

  function getDisabledReason({ id, yearGroup }: Schema<"AdminPupil">) {
    if (roster.some((entry) => entry.pupilId === id && entry.status === "enrolled"))
      return t("adminActivities.enrol.alreadyEnrolled");
    const isYearGroupAllowed =
      activity.yearGroups.length === 0 || activity.yearGroups.includes(yearGroup);
    return isYearGroupAllowed ? undefined : t("adminActivities.enrol.otherYearGroup");
  }

  return (
    <>
      <View className="gap-2 px-4 pb-3">
        <SearchInput placeholder={t("adminActivities.enrol.search")} onSearch={setSearch} />
        <AppText variant="secondary">{caption}</AppText>
      </View>
      <QueryList
        isJoined
        query={pupilsQuery}
        getKey={(pupil) => pupil.id}
        renderItem={(pupil) => (
          <RadioRow
            title={pupil.fullName}
            subtitle={joinDetails(pupil.yearGroup, getDisabledReason(pupil))}
            isSelected={pupil.id === selectedId}
            isDisabled={!!getDisabledReason(pupil)}
            onSelect={() => onSelect(pupil)}
          />
        )}
        empty={
          <IllustratedMessage
            illustration="magnifier"
            title={t("adminActivities.enrol.noMatchTitle")}
            message={t("adminActivities.enrol.noMatchMessage", { school: activity.schoolName })}
          />
        }
      />
    </>
  );
}
