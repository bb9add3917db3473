import { Tabs } from "expo-router/js-tabs";
import type { ParseKeys } from "i18next";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui/Icon";
import { useColorResolver } from "@/theme/palette";

const TAB_BAR_HEIGHT = 56;

/** An icon that also has an outline form, which the tab shows while it is not selected. */
type TabIcon = { [Name in IconName]: `${Name}-outline` extends IconName ? Name : never }[IconName];

export type TabDefinition = {
  routeName: string;
  titleKey: ParseKeys;
  icon: TabIcon;
  /** `description` is what a screen reader says for `text`. */
  badge?: { text: string; description: string };
};

export function RoleTabs({ tabs }: { tabs: TabDefinition[] }) {
  const { t } = useTranslation();
  const resolveColor = useColorResolver();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: resolveColor("brand"),
        tabBarInactiveTintColor: resolveColor("foreground-muted"),
        tabBarLabelPosition: "below-icon",
        // The bar has a fixed height and room for one short word a tab.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: "Figtree_600SemiBold",
          fontWeight: "normal",
          fontSize: 11,
          lineHeight: 14,
          marginHorizontal: -5,
        },
        tabBarBadgeStyle: {
          end: -12,
          backgroundColor: resolveColor("brand"),
          color: resolveColor("on-brand"),
          fontFamily: "Figtree_600SemiBold",
          fontSize: 11,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {tabs.map(({ routeName, titleKey, icon, badge }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(titleKey),
            tabBarBadge: badge?.text,
            tabBarAccessibilityLabel: badge ? `${t(titleKey)}, ${badge.description}` : t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? "brand" : "foreground-muted"}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
