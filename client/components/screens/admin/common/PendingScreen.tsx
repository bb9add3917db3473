import type { ReactNode } from "react";

import { QueryView, type QueryState } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { FormSkeleton } from "@/components/ui/Skeleton";

type PendingScreenProps = {
  title: string;
  query: QueryState<unknown>;
  /** A form's by default. */
  skeleton?: ReactNode;
};

/** The loading, error and offline states of a screen that cannot start without `query`. */
export function PendingScreen({
  title,
  query,
  skeleton = <FormSkeleton inputCount={4} />,
}: PendingScreenProps) {
  return (
    <Screen title={title}>
      <QueryView query={{ ...query, data: undefined }} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
