import { selectItems, useApiMutation, useApiQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";

export const BOOK_LIST_PATHS = ["/admin/book-lists", "/admin/book-list-entries"];

export function useBookListOverviewsQuery(query: { schoolYear: number; schoolId: string }) {
  return useApiQuery("/admin/book-lists", { query }, { select: selectItems });
}

export function useBookListEntriesQuery(listKey: Schema<"BookListKey">) {
  return useApiQuery("/admin/book-list-entries", { query: listKey }, { select: selectItems });
}

export function useAddBookListEntryMutation(listKey: Schema<"BookListKey">) {
  return useApiMutation({
    send: (api, entry: { productId: string; required: boolean }) =>
      api.sendRequest("post", "/admin/book-list-entries", { body: { ...listKey, ...entry } }),
    invalidates: BOOK_LIST_PATHS,
  });
}

export function useSetEntryRequiredMutation(id: string) {
  return useApiMutation({
    send: (api, required: boolean) =>
      api.sendRequest("patch", "/admin/book-list-entries/{id}", {
        path: { id },
        body: { required },
      }),
    invalidates: BOOK_LIST_PATHS,
  });
}

export function useRemoveBookListEntryMutation() {
  return useApiMutation({
    send: (api, id: string) =>
      api.sendRequest("delete", "/admin/book-list-entries/{id}", { path: { id } }),
    invalidates: BOOK_LIST_PATHS,
  });
}

export function useCopyBookListMutation(target: Schema<"BookListKey">) {
  return useApiMutation({
    send: (api, source: Schema<"BookListKey">) =>
      api.sendRequest("post", "/admin/book-list-copies", { body: { source, target } }),
    invalidates: BOOK_LIST_PATHS,
    isErrorShownInline: true,
  });
}
