import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { useJoinWaitingListMutation } from "@/hooks/activities";
import type { Pupil } from "@/hooks/pupils";

import { EnrolSheet } from "./EnrolSheet";
import { SlotRow } from "./SlotRow";

/** An activity's slots as radio buttons, with the action that the chosen one allows. */
export function SlotChooser({
  activity,
  pupil,
}: {
  activity: Schema<"ActivityListing">;
  pupil: Pupil;
}) {
  const { t } = useTranslation();
  const { slots } = activity;
  const [selectedId, setSelectedId] = useState(slots.length === 1 ? slots[0]?.id : undefined);
  const [isConfirming, setIsConfirming] = useState(false);
  const selectedSlot = slots.find((slot) => slot.id === selectedId && !slot.clashingActivityName);
  return (
    <>
      <View role="radiogroup" aria-label={t("activities.slots")} className="gap-2">
        {slots.map((slot) => (
          <SlotRow
            key={slot.id}
            slot={slot}
            isSelected={slot === selectedSlot}
            isDisabled={!!slot.clashingActivityName}
            onSelect={() => setSelectedId(slot.id)}
          />
        ))}
      </View>
      {selectedSlot && (
        <>
          <SlotAction slot={selectedSlot} pupil={pupil} onEnrol={() => setIsConfirming(true)} />
          <EnrolSheet
            isOpen={isConfirming}
            onClose={() => setIsConfirming(false)}
            pupil={pupil}
            activityName={activity.name}
            category={activity.category}
            slot={selectedSlot}
            terms={activity.terms}
          />
        </>
      )}
    </>
  );
}

type SlotActionProps = { slot: Schema<"ActivitySlot">; pupil: Pupil; onEnrol(): void };

function SlotAction({ slot, pupil, onEnrol }: SlotActionProps) {
  const { t } = useTranslation();
  const joinWaitingList = useJoinWaitingListMutation();
  const hasOffer = slot.waitingPosition === 0;
  if (slot.remainingCapacity > 0 || hasOffer) {
    return (
      <Button label={t("activities.enrol.action", { name: pupil.firstName })} onPress={onEnrol} />
    );
  }
  if (slot.waitingPosition) {
    return (
      <Button
        variant="outline"
        label={t("activities.waiting.view")}
        onPress={() => router.setParams({ view: "enrolments" })}
      />
    );
  }
  return (
    <>
      <AppText variant="secondary">
        {t("activities.waiting.explanation", {
          name: pupil.firstName,
          position: slot.waitingCount + 1,
        })}
      </AppText>
      <Button
        variant="tonal"
        icon="hourglass-outline"
        label={t("activities.waiting.join")}
        isBusy={joinWaitingList.isPending}
        onPress={() => joinWaitingList.mutate({ pupilId: pupil.id, slotId: slot.id })}
      />
    </>
  );
}
