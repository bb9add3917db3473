import { useState, type ReactNode } from "react";

import { QueryView, type QueryState } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { FormSkeleton } from "@/components/ui/Skeleton";

type RecordLoaderProps<Data> = {
  title: string;
  query: QueryState<Data>;
  /** Renders the whole form screen. */
  children(record: Data): ReactNode;
};

/**
 * Loads the record that a form edits. It waits for a refetch in progress, so that the form never
 * starts from stale values, and ignores later ones, so that typed text is never replaced.
 */
export function RecordLoader<Data>({ title, query, children }: RecordLoaderProps<Data>) {
  const [record, setRecord] = useState<Data>();
  if (record !== undefined) return children(record);
  if (query.data !== undefined && !query.isFetching && !query.error) setRecord(query.data);

  return (
    <Screen title={title}>
      <QueryView query={{ ...query, data: undefined }} skeleton={<FormSkeleton inputCount={4} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
