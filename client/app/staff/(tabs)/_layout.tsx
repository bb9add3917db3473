import { RoleTabs, type TabDefinition } from "@/components/navigation/RoleTabs";

const TABS: TabDefinition[] = [
  { routeName: "index", titleKey: "common.tabs.stock", icon: "shirt" },
  { routeName: "counter-sale", titleKey: "common.tabs.counterSale", icon: "barcode" },
  { routeName: "returns", titleKey: "common.tabs.returns", icon: "arrow-undo" },
  { routeName: "account", titleKey: "common.tabs.account", icon: "person" },
];

export default function StaffTabsLayout() {
  return <RoleTabs tabs={TABS} />;
}
