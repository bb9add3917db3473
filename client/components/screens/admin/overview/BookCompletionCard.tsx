import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";

import { ProgressBar } from "../common/ProgressBar";

type SchoolCompletion = Schema<"SchoolBookCompletion">;

/** Rounds down, so that 100% means every pupil. */
function getPercent({ completeCount, pupilCount }: SchoolCompletion) {
  return pupilCount === 0 ? 0 : Math.floor((completeCount * 100) / pupilCount);
}

export function BookCompletionCard({ schools }: { schools: SchoolCompletion[] }) {
  const { t } = useTranslation();
  const sortedSchools = [...schools].sort(
    (first, second) => getPercent(second) - getPercent(first),
  );
  return (
    <Card>
      <AppText role="heading" variant="strong">
        {t("overview.books.title")}
      </AppText>
      {sortedSchools.map((school) => (
        <View key={school.schoolId} accessible className="flex-row items-center gap-3">
          <AppText className="w-[30%] text-sm">{school.schoolName}</AppText>
          {school.pupilCount === 0 ? (
            <AppText variant="secondary" className="flex-1">
              {t("overview.books.noList")}
            </AppText>
          ) : (
            <>
              <View className="flex-1">
                <ProgressBar percent={getPercent(school)} />
              </View>
              <AppText variant="label" className="min-w-11 text-right">
                {t("overview.books.percent", { percent: getPercent(school) })}
              </AppText>
            </>
          )}
        </View>
      ))}
    </Card>
  );
}
