import { useApiMutation, useApiQuery, usePagedQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";

export function useRolloverQuery() {
  return useApiQuery("/admin/rollover", {});
}

export function useRolloverPupilsQuery(query: {
  search: string;
  outcome?: Schema<"RolloverOutcome">;
}) {
  return usePagedQuery("/admin/rollover/pupils", { query });
}

type RolloverStep = { step: "preparation" | "start"; schoolYear: number };

export function useRolloverStepMutation() {
  return useApiMutation({
    send: (api, { step, schoolYear }: RolloverStep) =>
      api.sendRequest("post", `/admin/rollover/${step}`, { body: { schoolYear } }),
    invalidates: ["/admin"],
  });
}

export function useRolloverDecisionMutation() {
  return useApiMutation({
    send: (api, { id, decision }: { id: string; decision: Schema<"RolloverDecision"> }) =>
      api.sendRequest("put", "/admin/rollover/pupils/{id}/decision", {
        path: { id },
        body: { decision },
      }),
    invalidates: ["/admin/rollover"],
  });
}

export function useFinalYearGroupMutation(schoolId: string) {
  return useApiMutation({
    send: (api, yearGroup: string) =>
      api.sendRequest("put", "/admin/rollover/schools/{id}/final-year-group", {
        path: { id: schoolId },
        body: { yearGroup },
      }),
    invalidates: ["/admin/rollover"],
  });
}
