import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { formatSchoolYear, joinDetails } from "@/utils/format";

/** The two school years, and the steps that lead from one to the other. */
export function RolloverSteps({ rollover }: { rollover: Schema<"Rollover"> }) {
  const { t } = useTranslation();
  const { isPrepared } = rollover;
  const contents = joinDetails(
    t("rollover.bookListCount", { count: rollover.bookListCount }),
    t("rollover.activityCount", { count: rollover.activityCount }),
  );
  return (
    <RowGroup>
      <View className="flex-row items-center gap-3 p-4">
        <SchoolYear startYear={rollover.currentYear} label={t("rollover.current")} />
        <Icon name="arrow-forward" size={22} color="brand" />
        <SchoolYear
          startYear={rollover.nextYear}
          label={t(isPrepared ? "rollover.draft" : "rollover.next")}
        />
      </View>
      <ListRow
        leading={<IconTile icon={isPrepared ? "checkmark" : "copy-outline"} tone="brand" />}
        title={t(isPrepared ? "rollover.preparation.done" : "rollover.preparation.title")}
        subtitle={t(isPrepared ? "rollover.preparation.contents" : "rollover.preparation.summary", {
          contents,
        })}
      />
      {!isPrepared && (
        <ListRow
          leading={<IconTile icon="school-outline" />}
          title={t("rollover.start.title")}
          subtitle={t("rollover.start.summary")}
        />
      )}
    </RowGroup>
  );
}

function SchoolYear({ startYear, label }: { startYear: number; label: string }) {
  return (
    <View accessible className="flex-1 items-center">
      <AppText variant="headline">{formatSchoolYear(startYear)}</AppText>
      <AppText variant="secondary">{label}</AppText>
    </View>
  );
}
