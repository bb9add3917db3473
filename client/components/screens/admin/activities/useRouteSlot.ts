import { useLocalSearchParams } from "expo-router";

import { useAdminActivityQuery } from "@/hooks/adminActivities";

/** The activity and slot that the route names. `slot` is undefined until the activity has loaded. */
export function useRouteSlot() {
  const { id: activityId, slotId } = useLocalSearchParams<{ id: string; slotId: string }>();
  const activityQuery = useAdminActivityQuery(activityId);
  const slot = activityQuery.data?.slots.find(({ id }) => id === slotId);
  return { activityId, slotId, activityQuery, slot };
}
