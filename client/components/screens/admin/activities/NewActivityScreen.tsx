import { useLocalSearchParams } from "expo-router";

import { ActivityForm } from "./ActivityForm";
import { NEW_ACTIVITY } from "./activitySchema";

export function NewActivityScreen() {
  const { schoolId = "" } = useLocalSearchParams<{ schoolId?: string }>();
  return <ActivityForm defaultValues={{ ...NEW_ACTIVITY, schoolId }} />;
}
