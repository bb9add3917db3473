import { RoleTabs, type TabDefinition } from "@/components/navigation/RoleTabs";

const TABS: TabDefinition[] = [
  { routeName: "index", titleKey: "common.tabs.home", icon: "home" },
  { routeName: "shop", titleKey: "common.tabs.shop", icon: "storefront" },
  { routeName: "activities", titleKey: "common.tabs.activities", icon: "basketball" },
  { routeName: "orders", titleKey: "common.tabs.orders", icon: "cube" },
  { routeName: "account", titleKey: "common.tabs.account", icon: "person" },
];

export default function ParentTabsLayout() {
  return <RoleTabs tabs={TABS} />;
}
