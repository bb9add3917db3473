import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";

/** A labelled value in a RowGroup. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-row gap-4 px-3.5 py-3">
      <AppText className="max-w-[45%] text-foreground-muted">{label}</AppText>
      <AppText selectable className="min-w-0 flex-1 text-right">
        {value}
      </AppText>
    </View>
  );
}
