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
    <View className="min-h-11 flex-row items-center rounded-xl bg-canvas pl-3">
      <View className="flex-1 py-2">
        {!!label && <AppText variant="caption">{label}</AppText>}
        <AppText selectable variant={isCode ? "code" : "strong"}>
          {value}
        </AppText>
      </View>
      <IconButton
        isPlain
        icon="copy-outline"
        color="brand"
        accessibilityLabel={copyLabel}
        onPress={onCopy}
      />
    </View>
  );
}
