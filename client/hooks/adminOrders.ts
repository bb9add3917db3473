import { useApiMutation, useApiQuery, usePagedQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";

/** A decision on one record can change an order, its returns, its payment and their alerts. */
const invalidates = ["/admin/orders", "/admin/returns", "/admin/payments", "/admin/alerts"];

export function useAdminOrdersQuery(search: string, status?: Schema<"OrderStatus">) {
  return usePagedQuery("/admin/orders", { query: { search, status } });
}

export function useAdminOrderQuery(id: string) {
  return useApiQuery("/admin/orders/{id}", { path: { id } });
}

export function useAdminReturnsQuery(search: string, isClosed: boolean) {
  return usePagedQuery("/admin/returns", { query: { search, isClosed } });
}

export function useAdminPaymentQuery(id: string) {
  return useApiQuery("/admin/payments/{id}", { path: { id } });
}

export function useShipLinesMutation(id: string) {
  return useApiMutation({
    invalidates,
    isErrorShownInline: true,
    send: (api, body: Schema<"AdminShipmentInput">) =>
      api.sendRequest("post", "/admin/orders/{id}/shipment", { path: { id }, body }),
  });
}

export function useDeliverLinesMutation(id: string) {
  return useApiMutation({
    invalidates,
    send: (api, lineIds: string[]) =>
      api.sendRequest("post", "/admin/orders/{id}/delivery", { path: { id }, body: { lineIds } }),
  });
}

export function useCancelLinesMutation(id: string) {
  return useApiMutation({
    invalidates,
    send: (api, lineIds: string[]) =>
      api.sendRequest("post", "/admin/orders/{id}/cancellation", {
        path: { id },
        body: { lineIds },
      }),
  });
}

export function useResendNoticeMutation(id: string) {
  return useApiMutation({
    invalidates,
    send: (api) => api.sendRequest("post", "/admin/supplier-notices/{id}/resend", { path: { id } }),
  });
}

export function useReplaceLicenceMutation(id: string) {
  return useApiMutation({
    invalidates,
    send: (api) => api.sendRequest("post", "/admin/licences/{id}/replacement", { path: { id } }),
  });
}

export function useDecideProblemMutation(id: string) {
  return useApiMutation({
    invalidates,
    isErrorShownInline: true,
    send: (api, body: Schema<"ProblemDecisionInput">) =>
      api.sendRequest("post", "/admin/order-problems/{id}/decision", { path: { id }, body }),
  });
}

export function useDecideReturnMutation(id: string, { isErrorShownInline = false } = {}) {
  return useApiMutation({
    invalidates,
    isErrorShownInline,
    send: (api, body: Schema<"ReturnDecisionInput">) =>
      api.sendRequest("post", "/admin/returns/{id}/decision", { path: { id }, body }),
  });
}

export function useDecidePaymentMutation(id: string) {
  return useApiMutation({
    invalidates,
    send: (api, decision: Schema<"PaymentDecision">) =>
      api.sendRequest("post", "/admin/payments/{id}/decision", {
        path: { id },
        body: { decision },
      }),
  });
}

export function useDecideRefundMutation(id: string) {
  return useApiMutation({
    invalidates,
    send: (api, decision: Schema<"RefundDecision">) =>
      api.sendRequest("post", "/admin/refunds/{id}/decision", { path: { id }, body: { decision } }),
  });
}
