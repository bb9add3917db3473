import { useState, type ReactNode } from "react";

import type { QueryState } from "@/components/ui/QueryView";

import { PendingScreen } from "./PendingScreen";

type RecordLoaderProps<Data> = {
  title: string;
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Renders the whole form screen. */
  children(record: Data): ReactNode;
};

/**
 * Loads the record that a form edits. It waits for a refetch in progress, so that the form never
 * starts from stale values, and ignores later ones, so that typed text is never replaced.
 */
export function RecordLoader<Data>({ title, query, skeleton, children }: RecordLoaderProps<Data>) {
  const [record, setRecord] = useState<Data>();
  if (record !== undefined) return children(record);
  if (query.data !== undefined && !query.isFetching && !query.error) setRecord(query.data);

  return <PendingScreen title={title} query={query} skeleton={skeleton} />;
}
