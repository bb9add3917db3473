import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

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
    <Card>
      <View className="flex-row items-center gap-2.5">
        <RowContent
          leading={<Avatar name={pupil.fullName} tone={pupil.tone} />}
          title={requiredCount > 0 ? progress : pupil.fullName}
          subtitle={joinDetails(pupil.schoolName, pupil.yearGroup)}
          trailing={
            <Button
              isSmall
              variant="outline"
              icon="key-outline"
              label={t("licences.title")}
              onPress={() => router.push(`/licences?pupilId=${pupil.id}`)}
            />
          }
        />
      </View>
      {requiredCount > 0 && (
        <SegmentedProgress
          completedCount={requiredCount - outstandingCount}
          totalCount={requiredCount}
          tone={pupil.tone}
        />
      )}
    </Card>
  );
}
