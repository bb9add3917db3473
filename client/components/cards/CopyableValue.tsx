import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";

type CopyableValueProps = {
  label?: string;
  value: string;
  isCode?: boolean;
  copyLabel: string;
  onCopy(): void;
};

export function CopyableValue({
  label,
  value,
  isCode = false,
  copyLabel,
  onCopy,
}: CopyableValueProps) {
  return (
    <View className="min-h-11 flex-row items-center gap-2.5 rounded-xl bg-canvas pl-3">
      {!!label && <AppText variant="secondary">{label}</AppText>}
      <AppText selectable variant={isCode ? "code" : "label"} className="flex-1 py-2">
        {value}
      </AppText>
      <IconButton isPlain icon="copy-outline" accessibilityLabel={copyLabel} onPress={onCopy} />
    </View>
  );
}
