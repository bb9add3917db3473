import { selectItems, useApiQuery } from "@/api/queryHooks";

export function useSchoolsQuery() {
  return useApiQuery("/schools", {}, { select: selectItems });
}

export function useYearGroupsQuery() {
  return useApiQuery("/admin/year-groups", {}, { select: selectItems });
}
