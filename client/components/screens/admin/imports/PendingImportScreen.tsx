import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { QueryView, type QueryState } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { RowsSkeleton } from "@/components/ui/Skeleton";

type PendingImportScreenProps = { kind: Schema<"ImportKind">; query: QueryState<unknown> };

/** The loading, error and offline states of an import whose target has not loaded yet. */
export function PendingImportScreen({ kind, query }: PendingImportScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`imports.kinds.${kind}.title`)}>
      <QueryView query={query} skeleton={<RowsSkeleton count={3} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
