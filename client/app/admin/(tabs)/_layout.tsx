import { RoleTabs, type TabDefinition } from "@/components/navigation/RoleTabs";

const TABS: TabDefinition[] = [
  { routeName: "index", titleKey: "common.tabs.overview", icon: "stats-chart" },
  { routeName: "catalogue", titleKey: "common.tabs.catalogue", icon: "pricetags" },
  { routeName: "pupils", titleKey: "common.tabs.pupils", icon: "people" },
  { routeName: "activities", titleKey: "common.tabs.activities", icon: "basketball" },
  { routeName: "more", titleKey: "common.tabs.more", icon: "grid" },
];

export default function AdminTabsLayout() {
  return <RoleTabs tabs={TABS} />;
}
