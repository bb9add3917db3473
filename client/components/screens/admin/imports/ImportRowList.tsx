import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { joinDetails } from "@/utils/format";

/** The kinds of row, those that need attention first. */
const KINDS = [
  { kind: "problem", tone: "danger" },
  { kind: "warning", tone: "warning" },
  { kind: "updated", tone: "info" },
  { kind: "duplicate", tone: "neutral" },
  { kind: "created", tone: "brand" },
] as const;

const COLLAPSED_ROW_COUNT = 5;

type ListedRow = { row: number; column?: string; message: string };

export function ImportRowList({ result }: { result: Schema<"ImportResult"> }) {
  return KINDS.map(({ kind, tone }) => (
    <RowsOfKind
      key={kind}
      kind={kind}
      tone={tone}
      totalCount={result[`${kind}Count`]}
      rows={
        kind === "problem" ? result.rowErrors : result.rowNotes.filter((note) => note.kind === kind)
      }
    />
  ));
}

type RowsOfKindProps = {
  kind: (typeof KINDS)[number]["kind"];
  tone: (typeof KINDS)[number]["tone"];
  /** The server lists only the first rows of each kind. */
  rows: ListedRow[];
  totalCount: number;
};

function RowsOfKind({ kind, tone, rows, totalCount }: RowsOfKindProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const hasHiddenRows = visibleRows.length < rows.length;
  return (
    <RowGroup>
      {visibleRows.map(({ row, column, message }, index) => (
        <ListRow
          key={index}
          title={joinDetails(t("imports.row", { number: row }), column)}
          subtitle={message}
          trailing={<Badge label={t(`imports.badges.${kind}`)} tone={tone} />}
        />
      ))}
      {hasHiddenRows && (
        <Button variant="text" label={t("imports.showMore")} onPress={() => setIsExpanded(true)} />
      )}
      {!hasHiddenRows && totalCount > rows.length && (
        <AppText variant="secondary" className="px-3.5 py-3">
          {t("imports.unlistedRows", { count: totalCount - rows.length })}
        </AppText>
      )}
    </RowGroup>
  );
}
