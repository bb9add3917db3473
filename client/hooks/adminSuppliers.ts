import { useApiMutation, useApiQuery, usePagedQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";

export function useSuppliersQuery(search: string) {
  return usePagedQuery("/admin/suppliers", { query: { search } });
}

export function useSupplierQuery(id: string) {
  return useApiQuery("/admin/suppliers/{id}", { path: { id } });
}

/** Creates a supplier, or updates the one with `id`. */
export function useSaveSupplierMutation(id?: string) {
  return useApiMutation({
    send: (api, body: Schema<"SupplierInput">) =>
      id
        ? api.sendRequest("put", "/admin/suppliers/{id}", { path: { id }, body })
        : api.sendRequest("post", "/admin/suppliers", { body }),
    invalidates: ["/admin/suppliers", "/admin/products", "/admin/orders"],
    isErrorShownInline: true,
  });
}

export function useDeleteSupplierMutation() {
  return useApiMutation({
    send: (api, id: string) => api.sendRequest("delete", "/admin/suppliers/{id}", { path: { id } }),
    invalidates: ["/admin/suppliers"],
  });
}
