import { useApiMutation, useApiQuery, usePagedQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";

import { useIsQueryOffline } from "./connectivity";

const ORDER_PAGE_SIZE = 20;

export function useOrdersQuery(status?: Schema<"OrderStatus">) {
  return usePagedQuery("/orders", { query: { status, limit: ORDER_PAGE_SIZE } });
}

/** Without a connection, a status that was never fetched filters the stored list of all orders. */
export function useFilteredOrdersQuery(status: Schema<"OrderStatus"> | undefined) {
  const allOrdersQuery = useOrdersQuery();
  const filteredQuery = useOrdersQuery(status);
  const isOffline = useIsQueryOffline(filteredQuery);
  if (!status || !isOffline || filteredQuery.data) return filteredQuery;
  return {
    ...filteredQuery,
    data: allOrdersQuery.data?.filter((order) => order.status === status),
    dataUpdatedAt: allOrdersQuery.dataUpdatedAt,
  };
}

export function useOrderQuery(orderId: string) {
  return useApiQuery("/orders/{id}", { path: { id: orderId } });
}

export function useConfirmDeliveryMutation(orderId: string) {
  return useApiMutation({
    send: (api, lineIds: string[]) =>
      api.sendRequest("post", "/orders/{id}/delivery", {
        path: { id: orderId },
        body: { lineIds },
      }),
    invalidates: ["/orders", "/pupils", "/licences"],
  });
}

export function useReportProblemMutation(lineId: string) {
  return useApiMutation({
    send: (api, body: Schema<"OrderProblemInput">) =>
      api.sendRequest("post", "/order-lines/{id}/problems", { path: { id: lineId }, body }),
    invalidates: ["/orders"],
    isErrorShownInline: true,
  });
}

export function useWithdrawProblemMutation(problemId: string) {
  return useApiMutation({
    send: (api) =>
      api.sendRequest("post", "/order-problems/{id}/withdrawal", { path: { id: problemId } }),
    invalidates: ["/orders"],
  });
}
