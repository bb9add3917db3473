import { selectItems, useApiMutation, useApiQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";

export function useSchoolsQuery() {
  return useApiQuery("/schools", {}, { select: selectItems });
}

export function useSchoolQuery(id: string) {
  return useApiQuery("/admin/schools/{id}", { path: { id } });
}

export function useSchoolYearsQuery() {
  return useApiQuery("/admin/school-years", {}, { select: selectItems });
}

export function useYearGroupsQuery() {
  return useApiQuery("/admin/year-groups", {}, { select: selectItems });
}

/** The schools as the options of a select; empty while they load. */
export function useSchoolOptions() {
  return (useSchoolsQuery().data ?? []).map(({ id, name }) => ({ value: id, label: name }));
}

/** The year groups as the options of a select; empty while they load. */
export function useYearGroupOptions() {
  return (useYearGroupsQuery().data ?? []).map(({ name }) => ({ value: name, label: name }));
}

/** Creates a school, or updates the one with `id`. */
export function useSaveSchoolMutation(id?: string) {
  return useApiMutation({
    send: (api, body: Schema<"SchoolInput">) =>
      id
        ? api.sendRequest("put", "/admin/schools/{id}", { path: { id }, body })
        : api.sendRequest("post", "/admin/schools", { body }),
    invalidates: ["/schools", "/admin"],
    isErrorShownInline: true,
  });
}

export function useDeleteSchoolMutation() {
  return useApiMutation({
    send: (api, id: string) => api.sendRequest("delete", "/admin/schools/{id}", { path: { id } }),
    invalidates: ["/schools", "/admin/school-invitations"],
  });
}

/** Creates a year group, or renames the one called `name`. */
export function useSaveYearGroupMutation(name?: string) {
  return useApiMutation({
    send: (api, body: Schema<"YearGroup">): Promise<unknown> =>
      name
        ? api.sendRequest("patch", "/admin/year-groups", { query: { name }, body })
        : api.sendRequest("post", "/admin/year-groups", { body }),
    invalidates: ["/admin"],
    isErrorShownInline: true,
  });
}

export function useDeleteYearGroupMutation() {
  return useApiMutation({
    send: (api, name: string) =>
      api.sendRequest("delete", "/admin/year-groups", { query: { name } }),
    invalidates: ["/admin/year-groups", "/admin/book-lists"],
  });
}

export function useReorderYearGroupsMutation() {
  return useApiMutation({
    send: (api, body: Schema<"YearGroupOrder">) =>
      api.sendRequest("put", "/admin/year-groups/order", { body }),
    invalidates: ["/admin/year-groups", "/admin/book-lists"],
    isErrorShownInline: true,
  });
}
