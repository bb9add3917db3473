import { selectItems, useApiMutation, useApiQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";

export function useAddressesQuery() {
  return useApiQuery("/me/addresses", {}, { select: selectItems });
}

export function useCreateAddressMutation() {
  return useApiMutation({
    send: (api, body: Schema<"Address">) => api.sendRequest("post", "/me/addresses", { body }),
    invalidates: ["/me/addresses"],
    isErrorShownInline: true,
  });
}
