import type { QueryClient, QueryKey } from "@tanstack/react-query";

/** The paths whose responses are stored on the device, for use without a connection. */
const OFFLINE_PATHS = [
  "/pupils",
  "/orders",
  "/returns",
  "/licences",
  "/notifications",
  "/enrolments",
  "/waiting-list",
  "/me",
  "/schools",
  "/legal-links",
];

/** A query's key is its path template in the contract, followed by its parameters. */
export function buildQueryKey(pathTemplate: string, options: object = {}): QueryKey {
  return [pathTemplate, options];
}

function isUnderAnyPath([pathTemplate]: QueryKey, apiPaths: readonly string[]) {
  return apiPaths.some((apiPath) => `${String(pathTemplate)}/`.startsWith(`${apiPath}/`));
}

export function isStoredOffline(queryKey: QueryKey) {
  return isUnderAnyPath(queryKey, OFFLINE_PATHS);
}

/** When the device cannot store every response, it keeps those with the higher priority. */
export function getOfflinePriority(queryKey: QueryKey) {
  if (isUnderAnyPath(queryKey, ["/pupils", "/licences"])) return 2;
  return isUnderAnyPath(queryKey, ["/orders/{id}", "/returns/{id}"]) ? 0 : 1;
}

/** Refetches the queries at or under each of apiPaths: "/orders" covers "/orders/{id}". */
export function invalidatePaths(queryClient: QueryClient, apiPaths: readonly string[]) {
  return queryClient.invalidateQueries({
    predicate: (query) => isUnderAnyPath(query.queryKey, apiPaths),
  });
}
