import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";

export function ActivityFact({ icon, text }: { icon: IconName; text: string }) {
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
