import { useApiQuery, usePagedQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";

const ORDER_PAGE_SIZE = 20;

export function useOrdersQuery(status?: Schema<"OrderStatus">) {
  return usePagedQuery("/orders", { query: { status, limit: ORDER_PAGE_SIZE } });
}

export function useOrderQuery(orderId: string) {
  return useApiQuery("/orders/{id}", { path: { id: orderId } });
}
