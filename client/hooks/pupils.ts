import { useQueryClient } from "@tanstack/react-query";

import { selectItems, useApiMutation, useApiQuery, type GetResponse } from "@/api/queryHooks";
import { buildQueryKey, invalidatePaths } from "@/api/queryKeys";
import type { Schema } from "@/api/types";
import { PUPIL_TONES, type Tone } from "@/theme/tones";
import { getFirstName } from "@/utils/format";

export type Pupil = Schema<"PupilSummary"> & { firstName: string; tone: Tone };

function selectPupils({ items }: GetResponse<"/pupils">): Pupil[] {
  return items.map((pupil, index) => ({
    ...pupil,
    firstName: getFirstName(pupil.fullName),
    tone: PUPIL_TONES[index % PUPIL_TONES.length] ?? "brand",
  }));
}

export function usePupilsQuery() {
  return useApiQuery("/pupils", {}, { select: selectPupils });
}

/** Undefined while the pupils load, and for a pupil who is no longer linked. */
export function usePupil(pupilId: string | undefined) {
  return usePupilsQuery().data?.find((pupil) => pupil.id === pupilId);
}

export function useBookListQuery(pupilId: string) {
  return useApiQuery("/pupils/{id}/book-list", { path: { id: pupilId } }, { select: selectItems });
}

export function useOrderedItemsQuery(pupilId: string) {
  return useApiQuery(
    "/pupils/{id}/ordered-items",
    { path: { id: pupilId } },
    { select: selectItems },
  );
}

/** Returns a function that gives a book's status for the pupil, whether or not it is on their list. */
export function useBookStatusLookup(pupilId: string) {
  const books = useBookListQuery(pupilId).data;
  const orderedItems = useOrderedItemsQuery(pupilId).data;
  return (productId: string): Schema<"BookStatus"> =>
    orderedItems?.some((item) => item.area === "book" && item.productId === productId)
      ? "ordered"
      : (books?.find((book) => book.productId === productId)?.status ?? "pending");
}

type OwnedMarkChange = { book: Schema<"BookListItem">; isOwned: boolean };

/** Shows the mark at once, and takes it back if the server refuses. */
export function useOwnedMarkMutation(pupilId: string) {
  const queryClient = useQueryClient();
  const mutationKey = ["ownedMark", pupilId];
  const listKey = buildQueryKey("/pupils/{id}/book-list", { path: { id: pupilId } });

  function showMark({ book, isOwned }: OwnedMarkChange) {
    const status = isOwned ? "owned" : "pending";
    queryClient.setQueryData<GetResponse<"/pupils/{id}/book-list">>(
      listKey,
      (list) =>
        list && {
          ...list,
          items: list.items.map((item) =>
            item.productId === book.productId ? { ...item, status } : item,
          ),
        },
    );
    if (!book.required) return;
    queryClient.setQueryData<GetResponse<"/pupils">>(
      buildQueryKey("/pupils"),
      (list) =>
        list && {
          ...list,
          items: list.items.map((pupil) =>
            pupil.id === pupilId
              ? { ...pupil, outstandingCount: pupil.outstandingCount + (isOwned ? -1 : 1) }
              : pupil,
          ),
        },
    );
  }

  return useApiMutation({
    mutationKey,
    // One scope sends quick taps in order.
    scope: { id: mutationKey.join() },
    send: (api, { book, isOwned }: OwnedMarkChange) =>
      api.sendRequest(isOwned ? "put" : "delete", "/pupils/{id}/owned-marks/{productId}", {
        path: { id: pupilId, productId: book.productId },
      }),
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey: listKey });
      showMark(change);
    },
    onError: (_error, change) => showMark({ ...change, isOwned: !change.isOwned }),
    onSettled: () => {
      // A refetch before the last mark is sent would undo it on screen.
      if (queryClient.isMutating({ mutationKey }) === 1)
        void invalidatePaths(queryClient, ["/pupils"]);
    },
  });
}
