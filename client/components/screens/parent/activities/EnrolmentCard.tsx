import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { ActivityHeader } from "@/components/cards/ActivityHeader";
import { Card } from "@/components/ui/Card";
import { IconNote } from "@/components/ui/IconNote";
import { formatSlot } from "@/utils/activities";
import { formatDate } from "@/utils/format";

import { ChangeActions } from "./ChangeActions";
import { ScheduledChange } from "./ScheduledChange";
import { SlotChangeSheet } from "./SlotChangeSheet";

type EnrolmentCardProps = { enrolment: Schema<"Enrolment">; pupilName: string };

export function EnrolmentCard({ enrolment, pupilName }: EnrolmentCardProps) {
  const { t } = useTranslation();
  const [isChangingSlot, setIsChangingSlot] = useState(false);
  return (
    <View role="group" aria-label={enrolment.activityName}>
      <Card>
        <ActivityHeader
          name={enrolment.activityName}
          category={enrolment.category}
          subtitle={formatSlot(enrolment.slot)}
          monthlyCents={enrolment.monthlyCents}
        />
        {!enrolment.hasStarted && (
          <IconNote
            icon="calendar-outline"
            text={t("activities.startsOn", { date: formatDate(enrolment.startsOn) })}
          />
        )}
        {enrolment.scheduledOn ? (
          <ScheduledChange enrolment={enrolment} scheduledOn={enrolment.scheduledOn} />
        ) : (
          <ChangeActions
            enrolment={enrolment}
            pupilName={pupilName}
            onChangeSlot={() => setIsChangingSlot(true)}
          />
        )}
      </Card>
      <SlotChangeSheet
        enrolment={enrolment}
        isOpen={isChangingSlot}
        onClose={() => setIsChangingSlot(false)}
      />
    </View>
  );
}
