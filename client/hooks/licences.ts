import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { toRequestError } from "@/api/errors";
import { selectItems, useApiQuery, type GetResponse } from "@/api/queryHooks";
import { buildQueryKey } from "@/api/queryKeys";
import type { Schema } from "@/api/types";
import { useServices } from "@/services/ServicesContext";
import { dequeueLicenceView, enqueueLicenceView, useLicenceViewStore } from "@/stores/licenceViews";

import { useAccount } from "./account";
import { useIsOnline } from "./connectivity";

const VIEW_RETRY_INTERVAL_MS = 30_000;

export function useLicencesQuery() {
  return useApiQuery("/licences", {}, { select: selectItems });
}

/** Whether a code may be shown, and the function that records its first view, also offline. */
export function useLicenceView(licence: Schema<"Licence">) {
  const accountId = useAccount().id;
  const isQueued = useLicenceViewStore((state) =>
    state.queuedViews.some((view) => view.licenceId === licence.id),
  );
  return {
    isCodeVisible: isQueued || !licence.viewEndsReturn,
    recordView() {
      if (!isQueued && !licence.viewedAt) enqueueLicenceView({ accountId, licenceId: licence.id });
    },
  };
}

/** Returns a function that sends the account's queued views. It rejects if one could not be sent. */
export function useSendQueuedLicenceViews() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const accountId = useAccount().id;
  return useCallback(async () => {
    const views = useLicenceViewStore
      .getState()
      .queuedViews.filter((view) => view.accountId === accountId);
    for (const { licenceId } of views) {
      try {
        await api.sendRequest("post", "/licences/{id}/view", { path: { id: licenceId } });
      } catch (error) {
        if (toRequestError(error).status !== 404) throw error;
      }
      const viewed = { viewedAt: new Date().toISOString(), viewEndsReturn: false };
      queryClient.setQueryData<GetResponse<"/licences">>(
        buildQueryKey("/licences"),
        (list) =>
          list && {
            ...list,
            items: list.items.map((item) =>
              item.id === licenceId ? { ...item, ...viewed } : item,
            ),
          },
      );
      dequeueLicenceView(licenceId);
    }
  }, [api, queryClient, accountId]);
}

/** Keeps the licences cached for offline use, and sends queued views whenever there is a connection. */
export function useLicenceSync() {
  useLicencesQuery();
  const sendQueuedViews = useSendQueuedLicenceViews();
  const isOnline = useIsOnline();
  const queuedViews = useLicenceViewStore((state) => state.queuedViews);
  useEffect(() => {
    if (!isOnline || queuedViews.length === 0) return;
    // A view that fails stays in the queue for the next attempt.
    const attemptSend = () => sendQueuedViews().catch(() => undefined);
    void attemptSend();
    const timer = setInterval(attemptSend, VIEW_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, queuedViews, sendQueuedViews]);
}
