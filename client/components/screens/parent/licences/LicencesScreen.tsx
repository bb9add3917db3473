import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { LicenceCode } from "@/components/cards/LicenceCode";
import { PupilChips, type PupilOption } from "@/components/selectors/PupilChips";
import { Card } from "@/components/ui/Card";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { RowContent } from "@/components/ui/ListRow";
import { ProductImage } from "@/components/ui/ProductImage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { useLicencesQuery } from "@/hooks/licences";
import { usePupilsQuery } from "@/hooks/pupils";
import { formatSchoolYear, getFirstName } from "@/utils/format";

export function LicencesScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ pupilId?: string }>();
  const licencesQuery = useLicencesQuery();
  const pupils = addFormerPupils(usePupilsQuery().data ?? [], licencesQuery.data ?? []);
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

/** A pupil who has left the school is no longer in /pupils, but their licences stay readable. */
function addFormerPupils(currentPupils: PupilOption[], licences: Schema<"Licence">[]) {
  const pupils = [...currentPupils];
  for (const { pupilId, pupilName } of licences) {
    if (pupils.some((pupil) => pupil.id === pupilId)) continue;
    pupils.push({ id: pupilId, firstName: getFirstName(pupilName), tone: "neutral" });
  }
  return pupils;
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
