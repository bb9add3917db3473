import { selectItems, useApiMutation, useApiQuery, usePagedQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";

const ACTIVITY_PATHS = ["/admin/activities", "/admin/activity-statement"];

type ActivityFilter = { schoolId?: string; status: Schema<"ActivityStatus">; search?: string };

export function useAdminActivitiesQuery(filter: ActivityFilter) {
  return usePagedQuery("/admin/activities", { query: filter });
}

export function useAdminActivityQuery(id: string) {
  return useApiQuery("/admin/activities/{id}", { path: { id } });
}

/** The roster of one slot or, without slotId, of the whole activity. */
export function useRosterQuery(id: string, slotId?: string) {
  return useApiQuery(
    "/admin/activities/{id}/roster",
    { path: { id } },
    { select: ({ items }) => items.filter((entry) => !slotId || entry.slotId === slotId) },
  );
}

export function useStatementQuery(query: { month: string; schoolId?: string }) {
  return useApiQuery("/admin/activity-statement", { query }, { select: selectItems });
}

/** Creates an activity, or updates the one with `id`. */
export function useSaveActivityMutation(id?: string) {
  return useApiMutation({
    send: (api, body: Schema<"ActivityInput">) =>
      id
        ? api.sendRequest("put", "/admin/activities/{id}", { path: { id }, body })
        : api.sendRequest("post", "/admin/activities", { body }),
    invalidates: ACTIVITY_PATHS,
    isErrorShownInline: true,
  });
}

export function useActivityArchivalMutation(id: string) {
  return useApiMutation({
    send: (api, isArchived: boolean) =>
      api.sendRequest(isArchived ? "put" : "delete", "/admin/activities/{id}/archival", {
        path: { id },
      }),
    invalidates: ACTIVITY_PATHS,
  });
}

export function useAdminEnrolMutation() {
  return useApiMutation({
    send: (api, body: Schema<"EnrolmentInput">) =>
      api.sendRequest("post", "/admin/enrolments", { body }),
    invalidates: ACTIVITY_PATHS,
    isErrorShownInline: true,
  });
}

export function useRemovePupilMutation(id: string, onSuccess: () => void) {
  return useApiMutation({
    send: (api, body: Schema<"EnrolmentRemoval">) =>
      api.sendRequest("post", "/admin/enrolments/{id}/cancellation", { path: { id }, body }),
    invalidates: ACTIVITY_PATHS,
    isErrorShownInline: true,
    onSuccess,
  });
}
