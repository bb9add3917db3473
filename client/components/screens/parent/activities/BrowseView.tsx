import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { useActivitiesQuery, useWaitingListQuery } from "@/hooks/activities";
import type { Pupil } from "@/hooks/pupils";

import { ActivityCard } from "./ActivityCard";

type BrowseViewProps = { pupil: Pupil; onOpenAllSchools(): void };

export function BrowseView({ pupil, onOpenAllSchools }: BrowseViewProps) {
  const { t } = useTranslation();
  const activitiesQuery = useActivitiesQuery({ pupilId: pupil.id });
  const offer = useWaitingListQuery().data?.find((entry) => entry.offerExpiresAt);
  return (
    <QueryList
      query={activitiesQuery}
      header={
        offer && (
          <Banner
            tone="brand"
            icon="sparkles"
            message={t("activities.offer.banner", { activity: offer.activityName })}
            action={{
              label: t("activities.offer.view"),
              onPress: () => router.setParams({ view: "enrolments", pupilId: offer.pupilId }),
            }}
          />
        )
      }
      getKey={(activity) => activity.id}
      renderItem={(activity) => <ActivityCard activity={activity} pupil={pupil} />}
      empty={
        <IllustratedMessage
          illustration="ball"
          title={t("activities.empty.title")}
          message={t("activities.empty.message", {
            school: pupil.schoolName,
            name: pupil.firstName,
          })}
          action={{
            variant: "tonal",
            label: t("activities.seeAllSchools"),
            onPress: onOpenAllSchools,
          }}
        />
      }
    />
  );
}
