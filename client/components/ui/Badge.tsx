import { View } from "react-native";

import { TONES, type Tone } from "@/theme/tones";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-[3px] ${TONES[tone].background}`}
    >
      {icon && <Icon name={icon} size={13} color={TONES[tone].color} />}
      <AppText
        maxFontSizeMultiplier={1.5}
        className={`shrink font-strong text-xs ${TONES[tone].text}`}
      >
        {label}
      </AppText>
    </View>
  );
}
