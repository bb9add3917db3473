import { useQueries } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import {
  buildQueryOptions,
  selectItems,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from "@/api/queryHooks";
import type { Schema } from "@/api/types";
import { useServices } from "@/services/ServicesContext";
import { groupItems } from "@/utils/collections";

import { useIdempotencyKey } from "./idempotencyKey";

export type StockItem = Schema<"StockItem">;
/** The sizes of one product. */
export type StockProduct = [StockItem, ...StockItem[]];

export const STOCK_PATHS = ["/staff/stock", "/staff/stock-moves"];

const PRODUCT_PAGE_SIZE = 20;

export function useStaffShopQuery() {
  return useApiQuery("/staff/shop", {});
}

export function useProductStockQuery(productId: string) {
  return useApiQuery("/staff/stock", { query: { productId } }, { select: selectItems });
}

/** The sizes of each product, by its id. A product's entry is undefined until it has loaded. */
export function useStockByProductId(productIds: string[]) {
  const { api } = useServices();
  const distinctIds = [...new Set(productIds)];
  return useQueries({
    queries: distinctIds.map((productId) =>
      buildQueryOptions(api, "/staff/stock", { query: { productId } }),
    ),
    subscribed: useIsFocused(),
    combine: (results) =>
      Object.fromEntries(distinctIds.map((id, index) => [id, results[index]?.data?.items])),
  });
}

export function useStockProductsQuery(search: string, level?: Schema<"StockLevel">) {
  const query = usePagedQuery(
    "/staff/stock",
    { query: { search, level, limit: PRODUCT_PAGE_SIZE } },
    { keepsPreviousData: true },
  );
  return { ...query, data: query.data && groupItems(query.data, (item) => item.productId) };
}

export function useStockMovesQuery(filter: {
  productId?: string;
  reason?: Schema<"StockMoveReason">;
}) {
  return usePagedQuery("/staff/stock-moves", { query: filter });
}

export function useStockMoveMutation() {
  const { idempotencyKey, renewKeyAfterRefusal } = useIdempotencyKey();
  return useApiMutation({
    isErrorShownInline: true,
    invalidates: STOCK_PATHS,
    send: (api, move: Omit<Schema<"StockMoveInput">, "idempotencyKey">) =>
      api.sendRequest("post", "/staff/stock-moves", { body: { ...move, idempotencyKey } }),
    onError: renewKeyAfterRefusal,
  });
}

/** `onResult` runs for every lookup, also for overlapping ones. An unknown barcode has no item. */
export function useBarcodeLookupMutation(onResult: (barcode: string, item?: StockItem) => void) {
  return useApiMutation({
    send: (api, barcode: string) => api.sendRequest("get", "/staff/stock", { query: { barcode } }),
    onSuccess: ({ items }, barcode) => onResult(barcode, items[0]),
  });
}

export function useLinkShopBarcodeMutation() {
  return useApiMutation({
    isErrorShownInline: true,
    send: (api, body: Schema<"Barcode">) => api.sendRequest("post", "/staff/barcodes", { body }),
  });
}
