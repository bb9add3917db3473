import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { ActivityHeader } from "@/components/cards/ActivityHeader";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { IconNote } from "@/components/ui/IconNote";
import type { Pupil } from "@/hooks/pupils";
import { formatDateRange } from "@/utils/activities";
import { formatList, joinDetails } from "@/utils/format";

import { SlotChooser } from "./SlotChooser";
import { SlotRow } from "./SlotRow";
import { summarizeChangeTerms } from "./terms";

type ActivityCardProps = {
  activity: Schema<"ActivityListing">;
  /** Without a pupil the card is read-only. */
  pupil?: Pupil;
};

export function ActivityCard({ activity, pupil }: ActivityCardProps) {
  const { t } = useTranslation();
  const { description, enrolDisabledReason, slots, yearGroups } = activity;
  const changeTerms = summarizeChangeTerms(activity.terms);
  const canChoose = !enrolDisabledReason && !slots.some((slot) => slot.isHeldByPupil);
  return (
    <View role="group" aria-label={activity.name}>
      <Card>
        <ActivityHeader
          name={activity.name}
          category={activity.category}
          subtitle={pupil ? changeTerms : activity.schoolName}
          monthlyCents={activity.monthlyCents}
        />
        <View className="gap-1">
          {!!description && <AppText className="text-sm">{description}</AppText>}
          {!pupil && (
            <IconNote
              icon="people-outline"
              text={joinDetails(
                formatList(yearGroups) || t("activities.allYearGroups"),
                changeTerms,
              )}
            />
          )}
          <IconNote
            icon="calendar-outline"
            text={formatDateRange(activity.startsOn, activity.endsOn)}
          />
        </View>
        {pupil && canChoose ? (
          <SlotChooser activity={activity} pupil={pupil} />
        ) : (
          <View className="gap-2">
            {slots.map((slot) => (
              <SlotRow key={slot.id} slot={slot} />
            ))}
          </View>
        )}
        {!!enrolDisabledReason && (
          <Banner tone="info" icon="time-outline" message={enrolDisabledReason} />
        )}
      </Card>
    </View>
  );
}
