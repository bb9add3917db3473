import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Tells TanStack Query when the server is reachable and when the app is in the foreground. */
export function monitorConnectivity(baseUrl: string) {
  // Without a reachabilityUrl, NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/healthz`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => {
      setFocused(state === "active");
      // iOS reports no network change to an app in the background.
      if (state === "active") void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}
