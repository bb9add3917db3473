import type { PropsWithChildren } from "react";
import { View } from "react-native";

/** Wraps its buttons, which grow to fill each line. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
