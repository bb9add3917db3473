import { useApiMutation, useApiQuery, usePagedQuery } from "@/api/queryHooks";

export function useInboxQuery() {
  return usePagedQuery("/notifications", {});
}

export function useUnreadCount() {
  return useApiQuery("/notifications/unread-count", {}).data?.unreadCount ?? 0;
}

/** With isSilent a failure shows nothing, and the notification stays unread. */
export function useMarkReadMutation({ isSilent = false } = {}) {
  return useApiMutation({
    send: (api, { id, includeOlder }: { id: string; includeOlder?: boolean }) =>
      api.sendRequest("post", "/notifications/{id}/read", {
        path: { id },
        query: { includeOlder },
      }),
    invalidates: ["/notifications"],
    isErrorShownInline: isSilent,
  });
}
