import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { useAdminActivityQuery } from "@/hooks/adminActivities";

import { RecordLoader } from "../common/RecordLoader";
import { ActivityForm } from "./ActivityForm";
import { toFormValues } from "./activitySchema";

export function EditActivityScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const activityQuery = useAdminActivityQuery(id);
  return (
    <RecordLoader title={t("adminActivities.edit")} query={activityQuery}>
      {(activity) => <ActivityForm activityId={id} defaultValues={toFormValues(activity)} />}
    </RecordLoader>
  );
}
