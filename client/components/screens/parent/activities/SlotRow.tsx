import { t } from "i18next";
import { Pressable, View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Badge, type BadgeProps } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { formatSlotDays, formatSlotTimes } from "@/utils/activities";

const LOW_CAPACITY_COUNT = 3;

const ROW_CLASSES = "min-h-14 flex-row items-center gap-2.5 rounded-xl border px-3 py-2";

function describeSlotStatus(slot: Schema<"ActivitySlot">): BadgeProps {
  const { clashingActivityName, remainingCapacity, waitingPosition } = slot;
  if (slot.isHeldByPupil)
    return { label: t("activities.slot.enrolled"), tone: "brand", icon: "checkmark" };
  if (clashingActivityName)
    return { label: t("activities.slot.clash", { activity: clashingActivityName }) };
  if (waitingPosition === 0) return { label: t("activities.slot.offered"), tone: "brand" };
  if (waitingPosition)
    return { label: t("activities.slot.waiting", { position: waitingPosition }), tone: "info" };
  if (remainingCapacity <= 0) return { label: t("activities.slot.full") };
  return {
    label: t("activities.slot.remaining", { count: remainingCapacity }),
    tone: remainingCapacity <= LOW_CAPACITY_COUNT ? "warning" : "brand",
  };
}

type SlotRowProps = {
  slot: Schema<"ActivitySlot">;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Makes the row a radio button. */
  onSelect?(): void;
};

export function SlotRow({ slot, isSelected = false, isDisabled = false, onSelect }: SlotRowProps) {
  const content = (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <View className="shrink">
        <AppText variant="strong" className={isDisabled ? "text-foreground-muted" : ""}>
          {formatSlotDays(slot)}
        </AppText>
        <AppText variant="secondary">{formatSlotTimes(slot)}</AppText>
      </View>
      <View className="shrink">
        <Badge {...describeSlotStatus(slot)} />
      </View>
    </View>
  );
  if (!onSelect) return <View className={`${ROW_CLASSES} border-border`}>{content}</View>;
  const unselectedIcon = isDisabled ? "remove-circle-outline" : "radio-button-off";
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect()}
      className={`${ROW_CLASSES} active:opacity-60 ${isSelected ? "border-brand" : "border-border"}`}
    >
      <Icon
        name={isSelected ? "radio-button-on" : unselectedIcon}
        size={24}
        color={isSelected ? "brand" : "foreground-muted"}
      />
      {content}
    </Pressable>
  );
}
