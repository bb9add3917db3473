import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";

import { buildCacheStorageKey, useAccountStore } from "@/stores/account";

import { isStoredOffline } from "./queryKeys";

/** Raise this when a stored response changes shape; the app then drops the cache and refetches. */
const CACHE_VERSION = "1";
const STALE_TIME_MS = 30_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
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
    persister: createAsyncStoragePersister({ storage, key: buildCacheStorageKey(accountId) }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && isStoredOffline(query.queryKey),
    },
  };
}
