import { View } from "react-native";

import { TONES, type Tone } from "@/theme/tones";

import { AppText } from "./AppText";

const SIZES = {
  small: { circle: "h-7 w-7", text: "text-xs" },
  medium: { circle: "h-12 w-12", text: "text-lg" },
  large: { circle: "h-20 w-20", text: "text-3xl" },
};

type AvatarProps = { name: string; tone?: Tone; size?: keyof typeof SIZES };

export function Avatar({ name, tone = "brand", size = "medium" }: AvatarProps) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${SIZES[size].circle} ${TONES[tone].background}`}
    >
      <AppText
        maxFontSizeMultiplier={1}
        className={`font-heading ${SIZES[size].text} ${TONES[tone].text}`}
      >
        {[...name][0]?.toUpperCase()}
      </AppText>
    </View>
  );
}
