import { selectItems, useApiMutation, useApiQuery, usePagedQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";

import { PEOPLE_PATHS } from "./adminPupils";

export function useParentsQuery(filter: { search: string; status?: Schema<"AccountStatus"> }) {
  return usePagedQuery("/admin/parents", { query: filter });
}

export function useStaffUsersQuery(search: string) {
  return usePagedQuery("/admin/staff", { query: { search } });
}

export function useAdminAccountQuery(id: string) {
  return useApiQuery("/admin/accounts/{id}", { path: { id } });
}

/** Creates a parent, linked to pupilId if there is one, or updates the one with `id`. */
export function useSaveParentMutation({ id, pupilId }: { id?: string; pupilId?: string }) {
  return useApiMutation({
    send: (api, body: Schema<"ParentInput">): Promise<{ id: string }> =>
      id
        ? api.sendRequest("put", "/admin/parents/{id}", { path: { id }, body })
        : api.sendRequest("post", "/admin/parents", { query: { pupilId }, body }),
    invalidates: PEOPLE_PATHS,
    isErrorShownInline: true,
  });
}

/** Creates a staff user, or updates the one with `id`. */
export function useSaveStaffUserMutation(id?: string) {
  return useApiMutation({
    send: (api, body: Schema<"StaffUserInput">): Promise<{ id: string }> =>
      id
        ? api.sendRequest("put", "/admin/staff/{id}", { path: { id }, body })
        : api.sendRequest("post", "/admin/staff", { body }),
    invalidates: PEOPLE_PATHS,
    isErrorShownInline: true,
  });
}

export function useInviteAccountMutation(id: string) {
  return useApiMutation({
    send: (api) => api.sendRequest("post", "/admin/accounts/{id}/invitation", { path: { id } }),
    invalidates: PEOPLE_PATHS,
  });
}

export function useAccountDeactivationMutation(id: string) {
  return useApiMutation({
    send: (api, isDeactivated: boolean) =>
      api.sendRequest(isDeactivated ? "put" : "delete", "/admin/accounts/{id}/deactivation", {
        path: { id },
      }),
    invalidates: PEOPLE_PATHS,
  });
}

export function useAnonymiseParentMutation(id: string) {
  return useApiMutation({
    send: (api) => api.sendRequest("post", "/admin/parents/{id}/anonymisation", { path: { id } }),
    invalidates: ["/admin"],
  });
}

export function useSchoolInvitationsQuery() {
  return useApiQuery("/admin/school-invitations", {}, { select: selectItems });
}

export function useInviteSchoolMutation(id: string) {
  return useApiMutation({
    send: (api, query: { isReminder: boolean }) =>
      api.sendRequest("post", "/admin/schools/{id}/invitations", { path: { id }, query }),
    invalidates: PEOPLE_PATHS,
  });
}
