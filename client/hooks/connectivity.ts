import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import type { RequestError } from "@/api/errors";

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Also true when the query found the server unreachable before the connectivity probe did. */
export function useIsQueryOffline({ error }: { error: RequestError | null }) {
  return !useIsOnline() || error?.code === "offline";
}
