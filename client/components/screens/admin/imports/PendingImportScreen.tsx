import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import type { QueryState } from "@/components/ui/QueryView";

import { PendingScreen } from "../common/PendingScreen";
import { RecordSkeleton } from "../common/RecordSkeleton";

type PendingImportScreenProps = { kind: Schema<"ImportKind">; query: QueryState<unknown> };

/** The loading, error and offline states of an import whose target has not loaded yet. */
export function PendingImportScreen({ kind, query }: PendingImportScreenProps) {
  const { t } = useTranslation();
  return (
    <PendingScreen
      title={t(`imports.kinds.${kind}.title`)}
      query={query}
      skeleton={<RecordSkeleton />}
    />
  );
}
