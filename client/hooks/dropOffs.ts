import { useApiMutation, useApiQuery, usePagedQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";

import { STOCK_PATHS } from "./stock";

export type DropOff = Schema<"DropOff">;

export function useDropOffsQuery(state: Schema<"DropOffState">, search: string) {
  return usePagedQuery("/staff/returns", { query: { state, search } });
}

export function useOpenDropOffsPageQuery(limit: number) {
  return useApiQuery("/staff/returns", { query: { state: "open", limit } });
}

export function useReceiveDropOffMutation(id: string) {
  return useApiMutation({
    isErrorShownInline: true,
    invalidates: ["/staff/returns", ...STOCK_PATHS],
    send: (api, disposition: Schema<"DropOffDisposition">) =>
      api.sendRequest("post", "/staff/returns/{id}/receipt", {
        path: { id },
        body: { disposition },
      }),
  });
}

export function useRejectDropOffMutation(id: string) {
  return useApiMutation({
    isErrorShownInline: true,
    invalidates: ["/staff/returns"],
    send: (api, body: { reason: string }) =>
      api.sendRequest("post", "/staff/returns/{id}/rejection", { path: { id }, body }),
  });
}
