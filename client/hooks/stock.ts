import { keepPreviousData } from "@tanstack/react-query";

import { selectItems, useApiMutation, useApiQuery, usePagedQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";
import { groupItems } from "@/utils/collections";

import { useIdempotencyKey } from "./idempotencyKey";

export type StockItem = Schema<"StockItem">;
/** The sizes of one product. */
export type StockProduct = [StockItem, ...StockItem[]];

export const STOCK_PATHS = ["/staff/stock", "/staff/stock-moves"];

function selectProducts(list: { items: StockItem[] }): StockProduct[] {
  return groupItems(list.items, (item) => item.productId);
}

export function useStaffShopQuery() {
  return useApiQuery("/staff/shop", {});
}

export function useStockItemsQuery() {
  return useApiQuery("/staff/stock", { query: { search: "" } }, { select: selectItems });
}

export function useStockProductsQuery(search: string) {
  return useApiQuery(
    "/staff/stock",
    { query: { search } },
    { select: selectProducts, placeholderData: keepPreviousData },
  );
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
