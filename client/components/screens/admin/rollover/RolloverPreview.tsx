import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { StatTile } from "@/components/ui/StatTile";
import { formatCount } from "@/utils/format";

import { OUTCOME_TONES } from "./outcomeTones";

/** What starting the draft year would do, and the screens that change it. */
export function RolloverPreview({ rollover }: { rollover: Schema<"Rollover"> }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t("rollover.previewTitle")} />
      <View className="gap-2">
        <View className="flex-row gap-2">
          <OutcomeTile outcome="promote" count={rollover.promotedCount} />
          <OutcomeTile outcome="finish" count={rollover.finisherCount} />
        </View>
        <View className="flex-row gap-2">
          <OutcomeTile outcome="repeat" count={rollover.repeaterCount} />
          <OutcomeTile outcome="leave" count={rollover.leaverCount} />
        </View>
      </View>
      {rollover.withoutBookListCount > 0 && (
        <Banner
          tone="warning"
          message={t("rollover.withoutBookList", { count: rollover.withoutBookListCount })}
        />
      )}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="people-outline" />}
          title={t("rollover.pupils.title")}
          subtitle={t("rollover.pupils.summary")}
          onPress={() => router.push("/admin/rollover/pupils")}
        />
        <ListRow
          leading={<IconTile icon="school-outline" />}
          title={t("rollover.schools.title")}
          subtitle={t("rollover.schools.summary")}
          onPress={() => router.push("/admin/rollover/schools")}
        />
        <ListRow
          leading={<IconTile icon="library-outline" />}
          title={t("imports.kinds.book-lists.title")}
          subtitle={t("rollover.importSummary")}
          onPress={() => router.push(`/admin/imports/book-lists?schoolYear=${rollover.nextYear}`)}
        />
      </RowGroup>
    </>
  );
}

function OutcomeTile({ outcome, count }: { outcome: Schema<"RolloverOutcome">; count: number }) {
  const { t } = useTranslation();
  return (
    <StatTile
      value={formatCount(count)}
      label={t(`rollover.outcomes.${outcome}`, { count })}
      tone={count > 0 ? OUTCOME_TONES[outcome] : "neutral"}
    />
  );
}
