import { selectItems, useApiMutation, useApiQuery, usePagedQuery } from "@/api/queryHooks";
import type { operations } from "@/api/schema";
import type { Schema } from "@/api/types";
import type { PickedFile } from "@/services/files";

import { BOOK_LIST_PATHS } from "./adminBookLists";
import { useUploadFile } from "./files";

export type AdminProductFilter = NonNullable<
  operations["listAdminProducts"]["parameters"]["query"]
>;

const PRODUCT_PATHS = ["/admin/products", "/admin/licence-pools", ...BOOK_LIST_PATHS];
const BARCODES_PATH = "/admin/products/{id}/barcodes";

export function useAdminProductsQuery(filter: AdminProductFilter) {
  return usePagedQuery("/admin/products", { query: filter });
}

export function useAdminProductQuery(id: string) {
  return useApiQuery("/admin/products/{id}", { path: { id } });
}

/** Creates a product, or updates the one with `id`. */
export function useSaveProductMutation(id?: string) {
  return useApiMutation({
    send: (api, body: Schema<"ProductInput">) =>
      id
        ? api.sendRequest("put", "/admin/products/{id}", { path: { id }, body })
        : api.sendRequest("post", "/admin/products", { body }),
    invalidates: PRODUCT_PATHS,
    isErrorShownInline: true,
  });
}

export function useProductArchivalMutation(id: string) {
  return useApiMutation({
    send: (api, isArchived: boolean) =>
      api.sendRequest(isArchived ? "put" : "delete", "/admin/products/{id}/archival", {
        path: { id },
      }),
    invalidates: PRODUCT_PATHS,
  });
}

export function useUploadProductImageMutation(id: string) {
  const uploadFile = useUploadFile();
  return useApiMutation({
    send: (_api, file: PickedFile) => uploadFile(file, { url: `/admin/products/${id}/image` }),
    invalidates: PRODUCT_PATHS,
  });
}

export function useRemoveProductImageMutation(id: string) {
  return useApiMutation({
    send: (api) => api.sendRequest("delete", "/admin/products/{id}/image", { path: { id } }),
    invalidates: PRODUCT_PATHS,
  });
}

export function useProductBarcodesQuery(id: string) {
  return useApiQuery(BARCODES_PATH, { path: { id } }, { select: selectItems });
}

export function useAddProductBarcodeMutation(id: string) {
  return useApiMutation({
    send: (api, body: { barcode: string; variant: string }) =>
      api.sendRequest("post", BARCODES_PATH, { path: { id }, body }),
    invalidates: [BARCODES_PATH],
    isErrorShownInline: true,
  });
}

export function useRemoveProductBarcodeMutation() {
  return useApiMutation({
    send: (api, barcode: string) =>
      api.sendRequest("delete", "/admin/barcodes/{barcode}", { path: { barcode } }),
    invalidates: [BARCODES_PATH],
  });
}

export function useLicencePoolsQuery(filter: { search: string; isEmpty: boolean }) {
  return usePagedQuery("/admin/licence-pools", { query: filter });
}

export function useLicencePoolQuery(id: string) {
  return useApiQuery("/admin/products/{id}/licence-pool", { path: { id } });
}
