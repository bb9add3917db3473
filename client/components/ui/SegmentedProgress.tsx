import { View } from "react-native";

import { TONES, type Tone } from "@/theme/tones";

type SegmentedProgressProps = { completedCount: number; totalCount: number; tone: Tone };

/** Decorative: the text beside it states the counts. */
export function SegmentedProgress({ completedCount, totalCount, tone }: SegmentedProgressProps) {
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          className={`h-2 flex-1 rounded-full ${index < completedCount ? TONES[tone].solid : "bg-surface-muted"}`}
        />
      ))}
    </View>
  );
}
