import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActivitySchoolChips } from "@/components/selectors/ActivitySchoolChips";
import { Banner } from "@/components/ui/Banner";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { useActivitiesQuery } from "@/hooks/activities";

import { ActivityCard } from "./ActivityCard";

export function SchoolActivitiesScreen() {
  const { t } = useTranslation();
  const [schoolId, setSchoolId] = useState<string>();
  const activitiesQuery = useActivitiesQuery({ schoolId });
  return (
    <Screen title={t("activities.bySchool")}>
      <View className="px-4 pb-3">
        <ActivitySchoolChips selectedId={schoolId} onSelect={setSchoolId} />
      </View>
      <QueryList
        query={activitiesQuery}
        header={<Banner tone="info" icon="information-circle" message={t("activities.readOnly")} />}
        getKey={(activity) => activity.id}
        renderItem={(activity) => <ActivityCard activity={activity} />}
        empty={
          <IllustratedMessage
            illustration="ball"
            title={t("activities.empty.title")}
            message={t("activities.empty.schoolMessage")}
          />
        }
      />
    </Screen>
  );
}
