import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PupilChips } from "@/components/selectors/PupilChips";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { usePupilsQuery, type Pupil } from "@/hooks/pupils";
import { useIsLargeText } from "@/theme/fontScale";

import { BrowseView } from "./BrowseView";
import { EnrolmentsView } from "./EnrolmentsView";

function openAllSchools() {
  router.push("/school-activities");
}

export function ActivitiesScreen() {
  const { t } = useTranslation();
  const pupilsQuery = usePupilsQuery();
  return (
    <Screen isTab title={t("common.tabs.activities")} actions={<AllSchoolsButton />}>
      {/* Each view has its own offline banner, which a QueryView around it would repeat. */}
      {pupilsQuery.data ? (
        <PupilActivities pupils={pupilsQuery.data} />
      ) : (
        <QueryView query={pupilsQuery}>{() => null}</QueryView>
      )}
    </Screen>
  );
}

function AllSchoolsButton() {
  const { t } = useTranslation();
  const label = t("activities.schools");
  return useIsLargeText() ? (
    <IconButton icon="school-outline" accessibilityLabel={label} onPress={openAllSchools} />
  ) : (
    <Button
      isSmall
      variant="outline"
      icon="school-outline"
      label={label}
      onPress={openAllSchools}
    />
  );
}

/** The view and the pupil are route parameters, so that a notification can open them. */
function PupilActivities({ pupils }: { pupils: Pupil[] }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ view?: string; pupilId?: string }>();
  const view = params.view === "enrolments" ? "enrolments" : "browse";
  const pupil = pupils.find(({ id }) => id === params.pupilId) ?? pupils[0];
  if (!pupil) {
    return (
      <ScrollBody>
        <IllustratedMessage
          illustration="ball"
          title={t("activities.noChildren.title")}
          message={t("activities.noChildren.message")}
          action={{ label: t("activities.seeAllSchools"), onPress: openAllSchools }}
        />
      </ScrollBody>
    );
  }
  return (
    <>
      <View className="gap-3 px-4 pb-3">
        <SegmentedControl
          options={[
            { value: "browse", label: t("activities.browse") },
            { value: "enrolments", label: t("activities.myEnrolments") },
          ]}
          value={view}
          onChange={(nextView) => router.setParams({ view: nextView })}
        />
        <PupilChips
          pupils={pupils}
          selectedId={pupil.id}
          onSelect={(pupilId) => router.setParams({ pupilId })}
        />
      </View>
      {view === "browse" ? (
        <BrowseView key={pupil.id} pupil={pupil} onOpenAllSchools={openAllSchools} />
      ) : (
        <EnrolmentsView key={pupil.id} pupil={pupil} />
      )}
    </>
  );
}
