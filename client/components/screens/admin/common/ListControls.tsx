import type { PropsWithChildren } from "react";
import { View } from "react-native";

/** Holds the search and filters above a list, so that they stay mounted while the list loads. */
export function ListControls({ children }: PropsWithChildren) {
  return <View className="gap-3 px-4 pb-3">{children}</View>;
}
