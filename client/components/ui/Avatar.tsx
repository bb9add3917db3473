import { View } from "react-native";

import { TONES, type Tone } from "@/theme/tones";

import { AppText } from "./AppText";

type AvatarProps = { name: string; tone?: Tone; isSmall?: boolean };

export function Avatar({ name, tone = "brand", isSmall = false }: AvatarProps) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isSmall ? "h-7 w-7" : "h-12 w-12"} ${TONES[tone].background}`}
    >
      <AppText
        maxFontSizeMultiplier={1}
        className={`font-heading ${isSmall ? "text-xs" : "text-lg"} ${TONES[tone].text}`}
      >
        {[...name][0]?.toUpperCase()}
      </AppText>
    </View>
  );
}
