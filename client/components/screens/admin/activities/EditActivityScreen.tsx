import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useAdminActivityQuery } from "@/hooks/adminActivities";

import { ActivityForm } from "./ActivityForm";
import { toFormValues } from "./activitySchema";

export function EditActivityScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const activityQuery = useAdminActivityQuery(id);
  if (activityQuery.data)
    return <ActivityForm activityId={id} defaultValues={toFormValues(activityQuery.data)} />;
  return (
    <Screen title={t("adminActivities.edit")}>
      <QueryView query={activityQuery}>{() => null}</QueryView>
    </Screen>
  );
}
