import { RoleTabs } from "@/components/navigation/RoleTabs";
import { useReturnsBadge } from "@/components/screens/staff/returns/useReturnsBadge";

export default function StaffTabsLayout() {
  const badge = useReturnsBadge();
  return (
    <RoleTabs
      tabs={[
        { routeName: "index", titleKey: "common.tabs.stock", icon: "shirt" },
        { routeName: "counter-sale", titleKey: "common.tabs.counterSale", icon: "barcode" },
        { routeName: "returns", titleKey: "common.tabs.returns", icon: "arrow-undo", badge },
        { routeName: "account", titleKey: "common.tabs.account", icon: "person" },
      ]}
    />
  );
}
