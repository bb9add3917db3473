import { View } from "react-native";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

/** A secondary line of text after its icon. */
export function IconNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name={icon} size={16} color="foreground-muted" />
      </View>
      <AppText variant="secondary" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
