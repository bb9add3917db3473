import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";

import { buildCacheStorageKey, useAccountStore } from "@/stores/account";

import { serializeCache } from "./cacheSerializer";
import { isStoredOffline } from "./queryKeys";

/** Raise this when a stored response changes shape; the app then drops the cache and refetches. */
const CACHE_VERSION = "1";
const STALE_TIME_MS = 30_000;
const UNREACHABLE_RETRY_INTERVAL_MS = 10_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        refetchOnReconnect: "always",
        // An outage that is shorter than NetInfo's probe interval produces no reconnect event.
        refetchInterval: (query) =>
          query.state.error?.code === "offline" && UNREACHABLE_RETRY_INTERVAL_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && !error.isRefusal && error.code !== "timeout",
      },
      // By default a mutation waits silently for a connection; the user must hear "You're offline".
      mutations: { networkMode: "always" },
    },
  });
}

export function createPersistOptions(
  accountId: string,
): Omit<PersistQueryClientOptions, "queryClient"> {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // Writes are throttled, and one that lands after sign-out would restore the erased cache.
    setItem: async (key: string, value: string) => {
      if (useAccountStore.getState().account?.id === accountId)
        await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: buildCacheStorageKey(accountId),
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      // A 404 means that the record is gone or no longer this account's.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && state.error?.status !== 404 && isStoredOffline(queryKey),
    },
  };
}
