import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";

/** Text that someone wrote, under a label. */
export function Note({ label, text }: { label: string; text: string }) {
  return (
    <View accessible className="rounded-xl bg-canvas px-3 py-2.5">
      <AppText variant="secondary">{label}</AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}
