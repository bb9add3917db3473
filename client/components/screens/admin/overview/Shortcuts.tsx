import { router, type Href } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";

const SHORTCUTS: { name: "orders" | "returns" | "export"; icon: IconName; href: Href }[] = [
  { name: "orders", icon: "receipt-outline", href: "/admin/orders" },
  { name: "returns", icon: "arrow-undo-outline", href: "/admin/returns" },
  { name: "export", icon: "download-outline", href: "/admin/accounting-export" },
];

export function Shortcuts() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {SHORTCUTS.map(({ name, icon, href }) => (
        <Card
          key={name}
          className="min-w-[31%] grow items-center gap-1 px-1.5 py-3"
          onPress={() => router.push(href)}
        >
          <Icon name={icon} size={22} color="brand" />
          <AppText variant="label">{t(`overview.shortcuts.${name}`)}</AppText>
        </Card>
      ))}
    </View>
  );
}
