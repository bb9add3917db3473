import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { RowContent } from "@/components/ui/ListRow";
import { SegmentedProgress } from "@/components/ui/SegmentedProgress";
import type { Pupil } from "@/hooks/pupils";
import { joinDetails } from "@/utils/format";

export function PupilCard({ pupil }: { pupil: Pupil }) {
  const { t } = useTranslation();
  const { requiredCount, outstandingCount } = pupil;
  const completedCount = requiredCount - outstandingCount;
  return (
    <Card onPress={() => router.push(`/pupils/${pupil.id}`)}>
      <View className="flex-row items-center gap-3">
        <RowContent
          leading={<Avatar name={pupil.fullName} tone={pupil.tone} />}
          title={pupil.fullName}
          subtitle={joinDetails(pupil.schoolName, pupil.yearGroup)}
          trailing={<Icon name="chevron-forward" size={18} color="foreground-muted" />}
        />
      </View>
      {requiredCount === 0 ? (
        <AppText variant="secondary">{t("home.noRequiredBooks")}</AppText>
      ) : (
        <>
          <SegmentedProgress
            completedCount={completedCount}
            totalCount={requiredCount}
            tone={pupil.tone}
          />
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <AppText variant="secondary">
              {t("home.progress", { completedCount, count: requiredCount })}
            </AppText>
            {outstandingCount > 0 ? (
              <Badge tone="warning" label={t("home.outstanding", { count: outstandingCount })} />
            ) : (
              <Badge tone="brand" icon="checkmark-circle" label={t("home.ready")} />
            )}
          </View>
        </>
      )}
    </Card>
  );
}
