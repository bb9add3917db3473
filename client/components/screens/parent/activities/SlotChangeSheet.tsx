import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { QueryView } from "@/components/ui/QueryView";
import { Sheet } from "@/components/ui/Sheet";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useEnrolmentSlotsQuery, useSlotChangeMutation } from "@/hooks/activities";
import { formatDate } from "@/utils/format";

import { SlotRow } from "./SlotRow";

type SlotChangeProps = { enrolment: Schema<"Enrolment">; onClose(): void };

export function SlotChangeSheet({ isOpen, ...props }: SlotChangeProps & { isOpen: boolean }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("activities.change.action")} isOpen={isOpen} onClose={props.onClose}>
      <SlotChangeForm {...props} />
    </Sheet>
  );
}

function isSlotAvailable(slot: Schema<"ActivitySlot">) {
  return !slot.isHeldByPupil && !slot.clashingActivityName && slot.remainingCapacity > 0;
}

function SlotChangeForm({ enrolment, onClose }: SlotChangeProps) {
  const { t } = useTranslation();
  const slotsQuery = useEnrolmentSlotsQuery(enrolment.id);
  const changeSlot = useSlotChangeMutation(enrolment.id);
  const [selectedId, setSelectedId] = useState<string>();
  const availableSlots = slotsQuery.data?.filter(isSlotAvailable);
  const selectedSlot = availableSlots?.find((slot) => slot.id === selectedId);
  const { activityName: activity, changeEffectiveOn, isChangeImmediate } = enrolment;
  return (
    <>
      <AppText className="text-foreground-muted">
        {changeEffectiveOn && !isChangeImmediate
          ? t("activities.change.chooseScheduled", {
              activity,
              date: formatDate(changeEffectiveOn),
            })
          : t("activities.change.chooseImmediate", { activity })}
      </AppText>
      <QueryView query={slotsQuery} skeleton={<RowsSkeleton count={2} />}>
        {(slots) => (
          <View role="radiogroup" aria-label={t("activities.slots")} className="gap-2">
            {slots.map((slot) => (
              <SlotRow
                key={slot.id}
                slot={slot}
                isSelected={slot === selectedSlot}
                isDisabled={!isSlotAvailable(slot)}
                onSelect={() => setSelectedId(slot.id)}
              />
            ))}
          </View>
        )}
      </QueryView>
      <ErrorBanner error={changeSlot.error} />
      {availableSlots?.length === 0 && (
        <AppText variant="secondary">{t("activities.change.noneAvailable")}</AppText>
      )}
      <Button
        label={t("activities.change.confirm")}
        isDisabled={!selectedSlot}
        isBusy={changeSlot.isPending}
        onPress={() => selectedSlot && changeSlot.mutate(selectedSlot.id, { onSuccess: onClose })}
      />
    </>
  );
}
