import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { formatDateTime } from "@/utils/format";

type TimelineStep = { label: string; isComplete: boolean; instant?: string };

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const { t } = useTranslation();
  return (
    <View role="list">
      {steps.map(({ label, isComplete, instant }, index) => (
        <View
          key={label}
          accessible
          role="listitem"
          aria-label={isComplete ? undefined : t("common.stepNotReached", { label })}
        >
          {index > 0 && (
            <View className={`ml-2.5 h-3 w-0.5 ${isComplete ? "bg-brand" : "bg-border"}`} />
          )}
          <View className="flex-row items-center gap-3">
            <Icon
              name={isComplete ? "checkmark-circle" : "ellipse-outline"}
              size={22}
              color={isComplete ? "brand" : "foreground-muted"}
            />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
              <AppText variant={isComplete ? "strong" : "body"}>{label}</AppText>
              {isComplete && instant && (
                <AppText variant="secondary">{formatDateTime(instant)}</AppText>
              )}
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}
