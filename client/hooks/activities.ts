import { t } from "i18next";

import { selectItems, useApiMutation, useApiQuery, usePagedQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";
import { showSnackbar } from "@/stores/snackbar";
import { playSuccessHaptic } from "@/utils/feedback";
import { formatDate } from "@/utils/format";

const ENROLMENT_PATHS = ["/activities", "/enrolments", "/waiting-list"];

// Acknowledged by the mutation, because the card that started it may be gone by the time it succeeds.
function acknowledgeSuccess(message: string) {
  playSuccessHaptic();
  showSnackbar({ message });
}

export function useActivitiesQuery(filter: { pupilId?: string; schoolId?: string }) {
  return usePagedQuery("/activities", { query: filter });
}

export function useEnrolmentsQuery() {
  return useApiQuery("/enrolments", {}, { select: selectItems });
}

export function useEnrolmentSlotsQuery(id: string) {
  return useApiQuery("/enrolments/{id}/slots", { path: { id } }, { select: selectItems });
}

export function useWaitingListQuery() {
  return useApiQuery("/waiting-list", {}, { select: selectItems });
}

export function useEnrolMutation(pupilName: string) {
  return useApiMutation({
    send: (api, body: Schema<"EnrolmentInput">) => api.sendRequest("post", "/enrolments", { body }),
    invalidates: ENROLMENT_PATHS,
    isErrorShownInline: true,
    onSuccess: ({ activityName }) =>
      acknowledgeSuccess(t("activities.enrol.done", { name: pupilName, activity: activityName })),
  });
}

export function useSlotChangeMutation(id: string) {
  return useApiMutation({
    send: (api, slotId: string) =>
      api.sendRequest("post", "/enrolments/{id}/slot-change", { path: { id }, body: { slotId } }),
    invalidates: ENROLMENT_PATHS,
    isErrorShownInline: true,
    onSuccess: ({ scheduledOn }) =>
      acknowledgeSuccess(
        scheduledOn
          ? t("activities.change.doneFrom", { date: formatDate(scheduledOn) })
          : t("activities.change.done"),
      ),
  });
}

export function useCancelEnrolmentMutation(id: string) {
  return useApiMutation({
    send: (api) => api.sendRequest("post", "/enrolments/{id}/cancellation", { path: { id } }),
    invalidates: ENROLMENT_PATHS,
    onSuccess: ({ scheduledOn }) =>
      acknowledgeSuccess(
        scheduledOn
          ? t("activities.cancel.doneFrom", { date: formatDate(scheduledOn) })
          : t("activities.cancel.done"),
      ),
  });
}

export function useWithdrawChangeMutation(id: string) {
  return useApiMutation({
    send: (api) => api.sendRequest("delete", "/enrolments/{id}/scheduled-change", { path: { id } }),
    invalidates: ENROLMENT_PATHS,
    onSuccess: () => acknowledgeSuccess(t("activities.scheduled.withdrawn")),
  });
}

export function useJoinWaitingListMutation() {
  return useApiMutation({
    send: (api, body: Schema<"WaitingListInput">) =>
      api.sendRequest("post", "/waiting-list", { body }),
    invalidates: ENROLMENT_PATHS,
    onSuccess: () => acknowledgeSuccess(t("activities.waiting.joined")),
  });
}

export function useLeaveWaitingListMutation(id: string) {
  return useApiMutation({
    send: (api) => api.sendRequest("delete", "/waiting-list/{id}", { path: { id } }),
    invalidates: [...ENROLMENT_PATHS, "/admin/activities"],
    onSuccess: () => acknowledgeSuccess(t("activities.waiting.left")),
  });
}
