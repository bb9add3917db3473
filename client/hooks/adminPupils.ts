import { useApiMutation, useApiQuery, usePagedQuery } from "@/api/queryHooks";
import type { operations } from "@/api/schema";
import type { Schema } from "@/api/types";

export type AdminPupilFilter = NonNullable<operations["listAdminPupils"]["parameters"]["query"]>;

/** Pupils and accounts embed each other, so a change to either refetches both. */
export const PEOPLE_PATHS = [
  "/admin/pupils",
  "/admin/parents",
  "/admin/staff",
  "/admin/accounts",
  "/admin/school-invitations",
];

export function useAdminPupilsQuery(filter: AdminPupilFilter = {}, { enabled = true } = {}) {
  return usePagedQuery("/admin/pupils", { query: filter }, { enabled });
}

export function useAdminPupilQuery(id: string) {
  return useApiQuery("/admin/pupils/{id}", { path: { id } });
}

/** Creates a pupil, linked to parentId if there is one, or updates the one with `id`. */
export function useSavePupilMutation({ id, parentId }: { id?: string; parentId?: string }) {
  return useApiMutation({
    send: (api, body: Schema<"PupilChange">): Promise<{ id: string }> =>
      id
        ? api.sendRequest("put", "/admin/pupils/{id}", { path: { id }, body })
        : api.sendRequest("post", "/admin/pupils", {
            body: { ...body, parentIds: parentId ? [parentId] : [] },
          }),
    invalidates: PEOPLE_PATHS,
    isErrorShownInline: true,
  });
}

type ParentLink = { pupilId: string; parentId: string; isLinked: boolean };

export function useParentLinkMutation() {
  return useApiMutation({
    send: (api, { pupilId, parentId, isLinked }: ParentLink) =>
      api.sendRequest(isLinked ? "put" : "delete", "/admin/pupils/{id}/parents/{parentId}", {
        path: { id: pupilId, parentId },
      }),
    invalidates: PEOPLE_PATHS,
  });
}

export function usePupilDepartureMutation(id: string) {
  return useApiMutation({
    send: (api, hasLeft: boolean) =>
      api.sendRequest(hasLeft ? "put" : "delete", "/admin/pupils/{id}/departure", { path: { id } }),
    invalidates: PEOPLE_PATHS,
  });
}

export function useAnonymisePupilMutation(id: string) {
  return useApiMutation({
    send: (api) => api.sendRequest("post", "/admin/pupils/{id}/anonymisation", { path: { id } }),
    invalidates: ["/admin"],
  });
}
