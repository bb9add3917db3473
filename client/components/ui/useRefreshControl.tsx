import { useState } from "react";
import { RefreshControl } from "react-native";

import { useIsOnline } from "@/hooks/connectivity";
import { useColorResolver } from "@/theme/palette";

/** Pull to refresh. It spins for the user's own pull only, not for background refetches. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const resolveColor = useColorResolver();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      tintColor={resolveColor("brand")}
      colors={[resolveColor("brand")]}
      progressBackgroundColor={resolveColor("surface")}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
