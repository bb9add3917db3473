import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { LicenceCode } from "@/components/cards/LicenceCode";
import { PupilChips } from "@/components/selectors/PupilChips";
import { Card } from "@/components/ui/Card";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { RowContent } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { useLicencesQuery } from "@/hooks/licences";
import { usePupilsQuery } from "@/hooks/pupils";
import { formatSchoolYear } from "@/utils/format";

export function LicencesScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ pupilId?: string }>();
  const pupils = usePupilsQuery().data ?? [];
  const licencesQuery = useLicencesQuery();
  const pupilId = params.pupilId ?? licencesQuery.data?.[0]?.pupilId ?? pupils[0]?.id;
  const licences = licencesQuery.data?.filter((licence) => licence.pupilId === pupilId);
  return (
    <Screen title={t("licences.title")}>
      <QueryList
        query={{ ...licencesQuery, data: licences }}
        getKey={(licence) => licence.id}
        renderItem={(licence) => <LicenceCard licence={licence} />}
        header={
          pupils.length > 1 && (
            <PupilChips
              pupils={pupils}
              selectedId={pupilId}
              onSelect={(id) => router.setParams({ pupilId: id })}
            />
          )
        }
        empty={
          <IllustratedMessage
            illustration="key"
            title={t("licences.empty.title")}
            message={t("licences.empty.message")}
            action={
              pupilId
                ? {
                    label: t("licences.empty.action"),
                    onPress: () => router.dismissTo(`/pupils/${pupilId}`),
                  }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}

function LicenceCard({ licence }: { licence: Schema<"Licence"> }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <RowContent
          leading={<ProductImage product={{ area: "book", imageId: licence.imageId }} />}
          title={licence.productName}
          subtitle={t("common.schoolYear", { years: formatSchoolYear(licence.schoolYear) })}
        />
      </View>
      <LicenceCode licence={licence} />
    </Card>
  );
}
