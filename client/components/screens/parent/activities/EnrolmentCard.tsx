import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { ActivityFact } from "@/components/cards/ActivityFact";
import { ActivityHeader } from "@/components/cards/ActivityHeader";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useCancelEnrolmentMutation, useWithdrawChangeMutation } from "@/hooks/activities";
import { requestConfirmation } from "@/stores/confirmation";
import { formatSlot } from "@/utils/activities";
import { formatDate } from "@/utils/format";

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
          <ActivityFact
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

function ChangeActions({
  enrolment,
  pupilName,
  onChangeSlot,
}: EnrolmentCardProps & { onChangeSlot(): void }) {
  const { t } = useTranslation();
  const cancelEnrolment = useCancelEnrolmentMutation(enrolment.id);
  const { changeEffectiveOn, isChangeImmediate, changeSlotDisabledReason, cancelDisabledReason } =
    enrolment;
  const disabledReasons = new Set([changeSlotDisabledReason, cancelDisabledReason].filter(Boolean));
  const date = changeEffectiveOn && formatDate(changeEffectiveOn);

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: t("activities.cancel.title", { activity: enrolment.activityName }),
      message: isChangeImmediate
        ? t("activities.cancel.immediate", { name: pupilName })
        : t("activities.cancel.scheduled", { name: pupilName, date }),
      confirmLabel: t("activities.cancel.confirm"),
      cancelLabel: t("activities.cancel.keep"),
      isDestructive: true,
    });
    if (isConfirmed) cancelEnrolment.mutate();
  }

  return (
    <>
      {!!date && (
        <ActivityFact
          icon="swap-horizontal-outline"
          text={
            isChangeImmediate
              ? t("activities.change.immediate")
              : t("activities.change.scheduled", { date })
          }
        />
      )}
      {disabledReasons.size > 0 && (
        <Banner icon="lock-closed-outline" message={[...disabledReasons].join(" ")} />
      )}
      <View className="flex-row gap-2">
        <Button
          isSmall
          variant="outline"
          className="flex-1"
          label={t("activities.change.action")}
          isDisabled={!enrolment.canChangeSlot}
          onPress={onChangeSlot}
        />
        <Button
          isSmall
          variant="outline"
          className="flex-1"
          label={t("activities.cancel.action")}
          isDisabled={!enrolment.canCancel}
          isBusy={cancelEnrolment.isPending}
          onPress={confirmCancellation}
        />
      </View>
    </>
  );
}

function ScheduledChange({
  enrolment,
  scheduledOn,
}: {
  enrolment: Schema<"Enrolment">;
  scheduledOn: string;
}) {
  const { t } = useTranslation();
  const withdrawChange = useWithdrawChangeMutation(enrolment.id);
  const date = formatDate(scheduledOn);
  return (
    <>
      {enrolment.scheduledSlot ? (
        <Banner
          tone="info"
          icon="swap-horizontal"
          message={t("activities.scheduled.move", {
            date,
            slot: formatSlot(enrolment.scheduledSlot),
          })}
        />
      ) : (
        <Banner
          tone="warning"
          icon="exit-outline"
          message={t("activities.scheduled.cancellation", { date })}
        />
      )}
      {!!enrolment.withdrawDisabledReason && (
        <ActivityFact icon="lock-closed-outline" text={enrolment.withdrawDisabledReason} />
      )}
      <Button
        isSmall
        variant="outline"
        label={t("activities.scheduled.withdraw")}
        isDisabled={!enrolment.canWithdraw}
        isBusy={withdrawChange.isPending}
        onPress={withdrawChange.mutate}
      />
    </>
  );
}
