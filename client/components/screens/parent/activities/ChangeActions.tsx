import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconNote } from "@/components/ui/IconNote";
import { useCancelEnrolmentMutation } from "@/hooks/activities";
import { requestConfirmation } from "@/stores/confirmation";
import { formatDate } from "@/utils/format";

type ChangeActionsProps = {
  enrolment: Schema<"Enrolment">;
  pupilName: string;
  onChangeSlot(): void;
};

/** "Change slot" and "Cancel", with when they take effect or why they are disabled. */
export function ChangeActions({ enrolment, pupilName, onChangeSlot }: ChangeActionsProps) {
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
        <IconNote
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
