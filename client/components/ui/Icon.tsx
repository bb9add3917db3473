import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps } from "react";

import { useColorResolver, type ColorToken } from "@/theme/palette";

export type IconName = ComponentProps<typeof Ionicons>["name"];

type IconProps = { name: IconName; size?: number; color?: ColorToken };

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = "foreground" }: IconProps) {
  const resolveColor = useColorResolver();
  return <Ionicons aria-hidden name={name} size={size} color={resolveColor(color)} />;
}
