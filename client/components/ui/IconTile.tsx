import { View } from "react-native";

import { TONES, type Tone } from "@/theme/tones";

import { Icon, type IconName } from "./Icon";

export function IconTile({ icon, tone = "neutral" }: { icon: IconName; tone?: Tone }) {
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-xl ${TONES[tone].background}`}>
      <Icon name={icon} size={22} color={TONES[tone].color} />
    </View>
  );
}
