import { useApiMutation, useApiQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";

import { useSendQueuedLicenceViews } from "./licences";

const RETURN_PATHS = ["/returns", "/orders", "/licences"];

export function useReturnQuery(returnId: string) {
  return useApiQuery("/returns/{id}", { path: { id: returnId } });
}

export function useCreateReturnMutation() {
  const sendQueuedLicenceViews = useSendQueuedLicenceViews();
  return useApiMutation({
    send: async (api, body: Schema<"ReturnInput">) => {
      // A code that was shown offline ends the right to return, so the server must learn of it first.
      await sendQueuedLicenceViews();
      return api.sendRequest("post", "/returns", { body });
    },
    invalidates: RETURN_PATHS,
    isErrorShownInline: true,
  });
}

export function useWithdrawReturnMutation(returnId: string) {
  return useApiMutation({
    send: (api) => api.sendRequest("post", "/returns/{id}/withdrawal", { path: { id: returnId } }),
    invalidates: RETURN_PATHS,
  });
}
