import { View } from "react-native";

import { TONES, type Tone } from "@/theme/tones";

import { AppText } from "./AppText";

/** One figure with its label. Put two or three in a row with `flex-row gap-2`. */
export function StatTile({
  value,
  label,
  tone = "neutral",
}: {
  value: string;
  label: string;
  tone?: Tone;
}) {
  return (
    <View accessible className={`flex-1 rounded-xl px-3 py-2.5 ${TONES[tone].background}`}>
      <AppText
        variant="headline"
        numberOfLines={1}
        adjustsFontSizeToFit
        className={TONES[tone].text}
      >
        {value}
      </AppText>
      <AppText variant="secondary" className={TONES[tone].text}>
        {label}
      </AppText>
    </View>
  );
}
