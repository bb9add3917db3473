import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { RowContent } from "@/components/ui/ListRow";
import { SegmentedProgress } from "@/components/ui/SegmentedProgress";
import type { Pupil } from "@/hooks/pupils";
import { joinDetails } from "@/utils/format";

export function BookListSummary({ pupil }: { pupil: Pupil }) {
  const { t } = useTranslation();
  const { requiredCount, outstandingCount } = pupil;
  const progress =
    outstandingCount > 0 ? t("home.outstanding", { count: outstandingCount }) : t("home.ready");
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <RowContent
          leading={<Avatar name={pupil.fullName} tone={pupil.tone} />}
          title={requiredCount > 0 ? progress : pupil.fullName}
          subtitle={joinDetails(pupil.schoolName, pupil.yearGroup)}
        />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {requiredCount > 0 ? (
            <SegmentedProgress
              completedCount={requiredCount - outstandingCount}
              totalCount={requiredCount}
              tone={pupil.tone}
            />
          ) : (
            <AppText variant="secondary">{t("home.noRequiredBooks")}</AppText>
          )}
        </View>
        <Button
          isSmall
          variant="outline"
          icon="key-outline"
          label={t("licences.title")}
          onPress={() => router.push(`/licences?pupilId=${pupil.id}`)}
        />
      </View>
    </Card>
  );
}
