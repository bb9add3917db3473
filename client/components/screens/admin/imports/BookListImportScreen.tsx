import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useRolloverQuery } from "@/hooks/rollover";
import { formatSchoolYear } from "@/utils/format";

import { ImportScreen } from "./ImportScreen";
import { PendingImportScreen } from "./PendingImportScreen";

export function BookListImportScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ schoolYear?: string }>();
  const rolloverQuery = useRolloverQuery();
  if (!rolloverQuery.data) return <PendingImportScreen kind="book-lists" query={rolloverQuery} />;

  const { currentYear, nextYear, isPrepared } = rolloverQuery.data;
  const schoolYear = isPrepared && Number(params.schoolYear) === nextYear ? nextYear : currentYear;
  return (
    <ImportScreen
      // A preview holds for one year only.
      key={schoolYear}
      kind="book-lists"
      target={{ url: "/admin/imports/book-lists", params: { schoolYear } }}
      targetRow={
        <View>
          <ListRow
            leading={<IconTile icon="calendar-outline" tone="info" />}
            title={t("common.schoolYear", { years: formatSchoolYear(schoolYear) })}
            subtitle={t(schoolYear === currentYear ? "imports.currentYear" : "imports.draftYear")}
          />
          {isPrepared && (
            <View className="px-3.5 pb-3">
              <SegmentedControl
                options={[currentYear, nextYear].map((year) => ({
                  value: String(year),
                  label: formatSchoolYear(year),
                }))}
                value={String(schoolYear)}
                onChange={(year) => router.setParams({ schoolYear: year })}
              />
            </View>
          )}
        </View>
      }
    />
  );
}
