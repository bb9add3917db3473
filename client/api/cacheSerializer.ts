import type { InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

import { getOfflinePriority } from "./queryKeys";

/** Android cannot read back an AsyncStorage entry over 2 MB, and a UTF-16 unit takes up to 3 bytes. */
const MAX_CACHE_LENGTH = 600_000;
/** A query is stored whole or not at all, so an unbounded list would end up left out. */
const MAX_PAGE_COUNT = 10;

type StoredQuery = PersistedClient["clientState"]["queries"][number];

function truncatePages(query: StoredQuery): StoredQuery {
  const { pages, pageParams } = query.state.data as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return query;
  const data = {
    pages: pages.slice(0, MAX_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PAGE_COUNT),
  };
  return { ...query, state: { ...query.state, data } };
}

/** Serializes the cache, leaving out the queries that do not fit: lowest priority first, then oldest. */
export function serializeCache(client: PersistedClient) {
  const sortedQueries = client.clientState.queries
    .map(truncatePages)
    .sort(
      (a, b) =>
        getOfflinePriority(b.queryKey) - getOfflinePriority(a.queryKey) ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    );
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of sortedQueries) {
    const queryLength = JSON.stringify(query).length;
    if (queryLength > remainingLength) continue;
    queries.push(query);
    remainingLength -= queryLength;
  }
  // A stored mutation could not be resumed, since its function is not stored with it.
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}
