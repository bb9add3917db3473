import { focusManager, useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { openLiveConnection } from "@/api/liveConnection";
import { invalidatePaths } from "@/api/queryKeys";
import { useServices } from "@/services/ServicesContext";

import { useIsOnline } from "./connectivity";

/** Every API path is under this one. */
const ROOT_PATH = "";

/** Holds invalidations while an optimistic mutation is pending, which a refetch would undo on screen. */
function createInvalidationQueue(queryClient: QueryClient) {
  const stalePaths = new Set<string>();

  function flushPaths() {
    if (stalePaths.size === 0) return;
    if (queryClient.isMutating({ predicate: ({ options }) => !!options.onMutate }) > 0) return;
    const apiPaths = [...stalePaths];
    stalePaths.clear();
    void invalidatePaths(queryClient, apiPaths);
  }

  function enqueuePaths(apiPaths: string[]) {
    apiPaths.forEach((apiPath) => stalePaths.add(apiPath));
    flushPaths();
  }

  return { enqueuePaths, dispose: queryClient.getMutationCache().subscribe(flushPaths) };
}

/** Refetches what the server reports as stale. The socket is open only online and in the foreground. */
export function useLiveUpdates() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    const queue = createInvalidationQueue(queryClient);
    const closeConnection = openLiveConnection(api, {
      onReady: () => queue.enqueuePaths([ROOT_PATH]),
      onStale: queue.enqueuePaths,
    });
    return () => {
      closeConnection();
      queue.dispose();
    };
  }, [api, queryClient, isOnline, isInForeground]);
}
