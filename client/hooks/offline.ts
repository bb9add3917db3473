import { useQueries, useQueryClient } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useEffect } from "react";

import { buildImageUrl } from "@/api/images";
import { buildQueryOptions } from "@/api/queryHooks";
import type { Schema } from "@/api/types";
import { useServices } from "@/services/ServicesContext";

import { useEnrolmentsQuery, useWaitingListQuery } from "./activities";
import { useAddressesQuery } from "./addresses";
import { useLicenceSync } from "./licences";
import { useInboxQuery } from "./notifications";
import { useOrdersQuery } from "./orders";
import { usePupilsQuery } from "./pupils";

/** Caches what a parent can open without a connection, whether or not its screen was ever visited. */
export function useOfflinePrefetch() {
  useLicenceSync();
  useAddressesQuery();
  useEnrolmentsQuery();
  useWaitingListQuery();
  useInboxQuery();
  usePupilListPrefetch();
  useUnlinkedPupilEviction();
  useOrderDetailPrefetch();
}

function usePupilListPrefetch() {
  const { api } = useServices();
  const pupils = usePupilsQuery().data ?? [];
  const imageIds = useQueries({
    queries: pupils.flatMap(({ id }) => [
      buildQueryOptions(api, "/pupils/{id}/book-list", { path: { id } }),
      buildQueryOptions(api, "/pupils/{id}/ordered-items", { path: { id } }),
    ]),
    combine: (lists) =>
      lists.flatMap(({ data }) => data?.items.flatMap((item) => item.imageId ?? []) ?? []),
  });
  useEffect(() => {
    if (imageIds.length === 0) return;
    void Image.prefetch(
      imageIds.map((imageId) => buildImageUrl(api.baseUrl, imageId, "small")),
      "disk",
    );
  }, [api, imageIds]);
}

/** Erases the lists of a pupil who was unlinked, so that they do not stay on the device. */
function useUnlinkedPupilEviction() {
  const queryClient = useQueryClient();
  const pupils = usePupilsQuery().data;
  useEffect(() => {
    if (!pupils) return;
    queryClient.removeQueries({
      type: "inactive",
      predicate: ({ queryKey: [pathTemplate, options] }) =>
        String(pathTemplate).startsWith("/pupils/{id}/") &&
        !pupils.some(({ id }) => id === (options as { path: { id: string } }).path.id),
    });
  }, [queryClient, pupils]);
}

/** Fetches one order at a time, and only if it is not cached or its lines differ from the list's. */
function useOrderDetailPrefetch() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { data: orders, dataUpdatedAt } = useOrdersQuery();

  // dataUpdatedAt is a dependency so that each refetch of the list retries the failed details.
  useEffect(() => {
    let isCancelled = false;
    async function prefetchDetails() {
      for (const order of orders ?? []) {
        if (isCancelled) return;
        const options = buildQueryOptions(api, "/orders/{id}", { path: { id: order.id } });
        const cached = queryClient.getQueryData<Schema<"Order">>(options.queryKey);
        if (cached && joinLineStatuses(cached) === joinLineStatuses(order)) continue;
        await queryClient.prefetchQuery({ ...options, staleTime: 0 });
      }
    }
    void prefetchDetails();
    return () => {
      isCancelled = true;
    };
  }, [api, queryClient, orders, dataUpdatedAt]);
}

function joinLineStatuses(order: Schema<"Order"> | Schema<"OrderSummary">) {
  return order.lines.map((line) => line.lineStatus).join();
}
