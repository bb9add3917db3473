import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { DateTimeInput } from "@/components/ui/DateTimeInput";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { WrappedChips } from "@/components/ui/WrappedChips";
import { useShareDownloadMutation } from "@/hooks/files";
import { DATE_TIME_CODECS } from "@/utils/dateTime";

const PRESETS = ["thisMonth", "lastMonth", "lastQuarter", "thisYear"] as const;

function getPresetPeriod(preset: (typeof PRESETS)[number]) {
  const today = new Date();
  const month = today.getMonth();
  const quarterMonth = month - (month % 3);
  // Day 0 is the last day of the previous month.
  const toDate = (monthIndex: number, day: number) =>
    DATE_TIME_CODECS.date.serialize(new Date(today.getFullYear(), monthIndex, day));
  return {
    thisMonth: { from: toDate(month, 1), to: toDate(month + 1, 0) },
    lastMonth: { from: toDate(month - 1, 1), to: toDate(month, 0) },
    lastQuarter: { from: toDate(quarterMonth - 3, 1), to: toDate(quarterMonth, 0) },
    thisYear: { from: toDate(0, 1), to: toDate(12, 0) },
  }[preset];
}

export function AccountingExportScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(() => getPresetPeriod("thisMonth"));
  const shareDownload = useShareDownloadMutation();
  const isReversed = period.to < period.from;

  function exportPeriod() {
    const baseName = t("overview.export.fileName", period);
    shareDownload.mutate({
      url: "/admin/accounting-export",
      params: period,
      baseName,
      extension: "xlsx",
    });
  }

  return (
    <Screen
      title={t("overview.export.title")}
      footer={
        <Button
          icon="share-outline"
          label={t("overview.export.submit")}
          isDisabled={isReversed}
          isBusy={shareDownload.isPending}
          onPress={exportPeriod}
        />
      }
    >
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="document-text-outline" tone="brand" />}
            title={t("overview.export.contents")}
            subtitle={t("overview.export.description")}
          />
        </RowGroup>
        <SectionHeading title={t("overview.export.period")} />
        <WrappedChips accessibilityLabel={t("overview.export.period")}>
          {PRESETS.map((preset) => {
            const { from, to } = getPresetPeriod(preset);
            return (
              <Chip
                key={preset}
                label={t(`overview.export.presets.${preset}`)}
                isSelected={from === period.from && to === period.to}
                onSelect={() => setPeriod(getPresetPeriod(preset))}
              />
            );
          })}
        </WrappedChips>
        <DateTimeInput
          mode="date"
          label={t("overview.export.from")}
          value={period.from}
          onChange={(from) => setPeriod({ ...period, from })}
        />
        <DateTimeInput
          mode="date"
          label={t("overview.export.to")}
          value={period.to}
          errorMessage={isReversed ? t("overview.export.reversed") : undefined}
          onChange={(to) => setPeriod({ ...period, to })}
        />
      </ScrollBody>
    </Screen>
  );
}
