import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { StatTile } from "@/components/ui/StatTile";
import { formatCount, formatList } from "@/utils/format";

import { ImportRowList } from "./ImportRowList";

type ImportReportProps = PropsWithChildren<{
  kind: Schema<"ImportKind">;
  result: Schema<"ImportResult">;
  isCommitted: boolean;
}>;

/** What an import will do or has done. `children` goes between the figures and the rows. */
export function ImportReport({ kind, result, isCommitted, children }: ImportReportProps) {
  const { t } = useTranslation();
  const { createdCount, updatedCount, assignedPupilCount, ignoredColumns, ignoredSheets } = result;
  const tiles = (
    [
      { key: "created", count: createdCount, tone: "brand" },
      { key: "updated", count: updatedCount, tone: "info" },
      { key: "duplicate", count: result.duplicateCount, tone: "neutral" },
      { key: "problem", count: result.problemCount, tone: "danger" },
    ] as const
  ).filter(({ key }) => key !== "updated" || kind !== "licence-codes");
  const tileRows = tiles.length > 3 ? [tiles.slice(0, 2), tiles.slice(2)] : [tiles];
  return (
    <>
      <SectionHeading title={t(isCommitted ? "imports.resultTitle" : "imports.previewTitle")} />
      {isCommitted && (
        <Banner
          tone="brand"
          icon="checkmark-circle"
          message={t(`imports.kinds.${kind}.committed`, { count: createdCount + updatedCount })}
        />
      )}
      {!isCommitted && !!result.unknownHeading && (
        <Banner
          tone="warning"
          message={t("imports.unknownHeading.warning", { heading: result.unknownHeading })}
        />
      )}
      <View className="gap-2">
        {tileRows.map((tileRow, index) => (
          <View key={index} className="flex-row gap-2">
            {tileRow.map(({ key, count, tone }) => (
              <StatTile
                key={key}
                value={formatCount(count)}
                label={t(`imports.tiles.${key}`, { count })}
                tone={count > 0 ? tone : "neutral"}
              />
            ))}
          </View>
        ))}
      </View>
      {assignedPupilCount > 0 && (
        <Banner
          tone="brand"
          icon={isCommitted ? "key" : "checkmark-circle"}
          message={t(isCommitted ? "imports.pupilsAssigned" : "imports.pupilsToAssign", {
            count: assignedPupilCount,
          })}
        />
      )}
      <IgnoredPartBanner messageKey="imports.ignoredColumns" names={ignoredColumns} />
      <IgnoredPartBanner messageKey="imports.ignoredSheets" names={ignoredSheets} />
      {children}
      <ImportRowList result={result} />
    </>
  );
}

type IgnoredPartBannerProps = {
  messageKey: "imports.ignoredColumns" | "imports.ignoredSheets";
  names: string[];
};

function IgnoredPartBanner({ messageKey, names }: IgnoredPartBannerProps) {
  const { t } = useTranslation();
  if (names.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t(messageKey, { count: names.length, names: formatList(names) })}
    />
  );
}
