import { useApiMutation, useApiQuery, usePagedQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";

import { useIdempotencyKey } from "./idempotencyKey";
import { STOCK_PATHS } from "./stock";

const SALE_PATHS = [...STOCK_PATHS, "/staff/sales"];

/** Lists the sales of `date`, by default today, or those of any day that match `search`. */
export function useCounterSalesQuery(date: string | undefined, search: string) {
  return usePagedQuery("/staff/sales", { query: search ? { search } : { date } });
}

export function useCounterTotalsQuery(date: string | undefined) {
  return useApiQuery("/staff/sales/totals", { query: { date } });
}

export function useCounterSaleQuery(saleId: string) {
  return useApiQuery("/staff/sales/{id}", { path: { id: saleId } });
}

export function useCounterSaleMutation() {
  return useApiMutation({
    isErrorShownInline: true,
    invalidates: SALE_PATHS,
    send: (api, body: Schema<"CounterSaleInput">) =>
      api.sendRequest("post", "/staff/sales", { body }),
  });
}

export function useCounterReturnMutation(saleId: string) {
  const { idempotencyKey, renewKeyAfterRefusal } = useIdempotencyKey();
  return useApiMutation({
    isErrorShownInline: true,
    invalidates: SALE_PATHS,
    send: (api, input: Omit<Schema<"CounterReturnInput">, "idempotencyKey">) =>
      api.sendRequest("post", "/staff/sales/{id}/returns", {
        path: { id: saleId },
        body: { ...input, idempotencyKey },
      }),
    onError: renewKeyAfterRefusal,
  });
}
