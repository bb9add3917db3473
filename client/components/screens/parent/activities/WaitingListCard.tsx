import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { ActivityHeader } from "@/components/cards/ActivityHeader";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useLeaveWaitingListMutation } from "@/hooks/activities";
import type { Pupil } from "@/hooks/pupils";
import { requestConfirmation } from "@/stores/confirmation";
import { formatSlot } from "@/utils/activities";
import { formatDateTime } from "@/utils/format";

import { EnrolSheet } from "./EnrolSheet";

/** A position on a waiting list or, once a vacancy is held for the pupil, the offer. */
export function WaitingListCard({
  entry,
  pupil,
}: {
  entry: Schema<"WaitingListEntry">;
  pupil: Pupil;
}) {
  const { t } = useTranslation();
  const leaveWaitingList = useLeaveWaitingListMutation(entry.id);
  const [isAccepting, setIsAccepting] = useState(false);
  const { activityName, category, clashingActivityName, offerExpiresAt, position, slot, terms } =
    entry;
  const name = pupil.firstName;
  const leaveLabel = t(offerExpiresAt ? "activities.offer.decline" : "activities.waiting.leave");

  async function confirmLeaving() {
    const isConfirmed = await requestConfirmation({
      title: t(offerExpiresAt ? "activities.offer.declineTitle" : "activities.waiting.leaveTitle"),
      message: t("activities.waiting.leaveMessage", { name, activity: activityName }),
      confirmLabel: t(
        offerExpiresAt ? "activities.offer.declineConfirm" : "activities.waiting.leaveConfirm",
      ),
      cancelLabel: t("common.back"),
      isDestructive: true,
    });
    if (isConfirmed) leaveWaitingList.mutate();
  }

  return (
    <View role="group" aria-label={activityName}>
      <Card className={offerExpiresAt ? "border-brand" : ""}>
        <ActivityHeader
          name={activityName}
          category={category}
          subtitle={formatSlot(slot)}
          monthlyCents={terms.monthlyCents}
        />
        {offerExpiresAt ? (
          <Banner
            tone="brand"
            icon="sparkles"
            message={t("activities.offer.held", { name, time: formatDateTime(offerExpiresAt) })}
          />
        ) : (
          <Banner
            tone="info"
            icon="hourglass-outline"
            message={t("activities.waiting.position", { name, position })}
          />
        )}
        {!!clashingActivityName && (
          <Banner
            tone="warning"
            message={t("activities.waiting.clash", { name, activity: clashingActivityName })}
          />
        )}
        <View className="flex-row gap-2">
          <Button
            isSmall
            variant="outline"
            className="flex-1"
            label={leaveLabel}
            isBusy={leaveWaitingList.isPending}
            onPress={confirmLeaving}
          />
          {!!offerExpiresAt && (
            <Button
              isSmall
              className="flex-1"
              label={t("activities.offer.accept")}
              isDisabled={!!clashingActivityName}
              onPress={() => setIsAccepting(true)}
            />
          )}
        </View>
      </Card>
      <EnrolSheet
        isOpen={isAccepting}
        onClose={() => setIsAccepting(false)}
        pupil={pupil}
        activityName={activityName}
        category={category}
        slot={slot}
        terms={terms}
      />
    </View>
  );
}
