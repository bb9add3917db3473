import {
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationOptions,
  type UseQueryOptions,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { PathsWithMethod } from "openapi-typescript-helpers";

import { useServices } from "@/services/ServicesContext";
import { showSnackbar } from "@/stores/snackbar";

import type { ApiClient, RequestOptions, ResponseBody } from "./client";
import { createOfflineError, type RequestError } from "./errors";
import { buildQueryKey, invalidatePaths, isStoredOffline } from "./queryKeys";
import type { paths } from "./schema";

type GetPath = PathsWithMethod<paths, "get">;
type GetOptions<Path extends GetPath> = RequestOptions<paths[Path]["get"]>;
export type GetResponse<Path extends GetPath> = ResponseBody<paths[Path]["get"]>;

type ListItem<Path extends GetPath> =
  GetResponse<Path> extends { items: (infer Item)[] } ? Item : never;
type Page<Item> = { items: Item[]; nextCursor: string | null };

function buildCacheOptions(pathTemplate: string, options: object) {
  const queryKey = buildQueryKey(pathTemplate, options);
  return { queryKey, ...(isStoredOffline(queryKey) && { gcTime: Infinity }) };
}

/** The options of a GET operation's query, for useQueries and prefetching. */
export function buildQueryOptions<Path extends GetPath>(
  api: ApiClient,
  pathTemplate: Path,
  options: GetOptions<Path>,
) {
  return {
    ...buildCacheOptions(pathTemplate, options),
    queryFn: () => api.sendRequest("get", pathTemplate, options),
  };
}

export function useApiQuery<Path extends GetPath, Data = GetResponse<Path>>(
  pathTemplate: Path,
  options: GetOptions<Path>,
  queryOptions?: Omit<
    UseQueryOptions<GetResponse<Path>, RequestError, Data>,
    "queryKey" | "queryFn"
  >,
) {
  const { api } = useServices();
  // A covered screen refetches when it is focused again, not on each live event.
  const subscribed = useIsFocused();
  return useQuery({
    ...buildQueryOptions(api, pathTemplate, options),
    subscribed,
    ...queryOptions,
  });
}

/** The `select` of a list that is returned whole. */
export function selectItems<Item>(list: { items: Item[] }) {
  return list.items;
}

function selectPagedItems<Item>({ pages }: { pages: Page<Item>[] }) {
  return pages.flatMap(selectItems);
}

/** Reads a list that has a cursor. `data` holds the items of every page loaded so far. */
export function usePagedQuery<Path extends GetPath>(
  pathTemplate: Path,
  options: GetOptions<Path>,
  { enabled = true, keepsPreviousData = false } = {},
) {
  const { api } = useServices();
  return useInfiniteQuery({
    ...buildCacheOptions(pathTemplate, { ...options, isPaged: true }),
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
    queryFn: ({ pageParam: cursor }) => {
      const query = { ...(options as { query?: object }).query, cursor };
      return api.sendRequest("get", pathTemplate, { ...options, query }) as Promise<
        Page<ListItem<Path>>
      >;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: selectPagedItems,
  });
}

type ApiMutationOptions<Variables, Result> = Omit<
  UseMutationOptions<Result, RequestError, Variables>,
  "mutationFn"
> & {
  send(api: ApiClient, variables: Variables): Promise<Result>;
  /** The API paths to refetch afterwards, whether the request succeeded or not. */
  invalidates?: string[];
  /** Set when the screen shows the error itself; otherwise a snackbar does. */
  isErrorShownInline?: boolean;
};

export function useApiMutation<Variables = void, Result = unknown>({
  send,
  invalidates = [],
  isErrorShownInline = false,
  ...options
}: ApiMutationOptions<Variables, Result>) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationFn: async (variables: Variables) => {
      if (!onlineManager.isOnline()) throw createOfflineError();
      try {
        return await send(api, variables);
      } finally {
        void invalidatePaths(queryClient, invalidates);
      }
    },
    onError: (error, ...context) => {
      if (!isErrorShownInline) showSnackbar({ message: error.message });
      return options.onError?.(error, ...context);
    },
  });
}
