import { selectItems, useApiQuery, usePagedQuery } from "@/api/queryHooks";

const LATEST_ALERT_COUNT = 3;

export function useLatestAlertsQuery() {
  return useApiQuery("/admin/alerts", { query: { limit: LATEST_ALERT_COUNT } });
}

export function useAlertsQuery() {
  return usePagedQuery("/admin/alerts", {});
}

export function useSetupProgressQuery() {
  return useApiQuery("/admin/setup-progress", {});
}

export function useSalesReportQuery() {
  return useApiQuery("/admin/reports/sales", {}, { select: selectItems });
}

export function useBookCompletionQuery() {
  return useApiQuery("/admin/reports/book-completion", {}, { select: selectItems });
}
