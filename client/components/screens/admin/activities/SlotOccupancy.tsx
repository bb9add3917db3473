import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { formatSlot } from "@/utils/activities";
import { joinDetails } from "@/utils/format";

import { ProgressBar } from "../common/ProgressBar";

export function SlotOccupancy({ slot }: { slot: Schema<"ActivitySlot"> }) {
  const { t } = useTranslation();
  const { capacity, remainingCapacity, waitingCount } = slot;
  const heldCount = capacity - remainingCapacity;
  const isFull = remainingCapacity <= 0;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="label">{formatSlot(slot)}</AppText>
        <AppText variant="secondary" className={isFull ? "text-warning" : ""}>
          {joinDetails(
            t("adminActivities.occupancy", { heldCount, capacity }),
            waitingCount > 0 && t("adminActivities.waitingCount", { waitingCount }),
          )}
        </AppText>
      </View>
      <ProgressBar percent={(heldCount / capacity) * 100} tone={isFull ? "warning" : "brand"} />
    </View>
  );
}
