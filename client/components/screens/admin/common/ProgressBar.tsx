import { View } from "react-native";

import { TONES, type Tone } from "@/theme/tones";

/** Hidden from screen readers, so the text beside it must give the figure. */
export function ProgressBar({ percent, tone = "brand" }: { percent: number; tone?: Tone }) {
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-surface-muted">
      <View className={`h-2 rounded-full ${TONES[tone].solid}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
