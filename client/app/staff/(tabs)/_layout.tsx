import { RoleTabs, type TabDefinition } from "@/components/navigation/RoleTabs";

const TABS: TabDefinition[] = [
  { routeName: "index", titleKey: "common.tabs.account", icon: "person" },
];

export default function StaffTabsLayout() {
  return <RoleTabs tabs={TABS} />;
}
