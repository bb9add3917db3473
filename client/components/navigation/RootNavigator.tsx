import "@/global.css";
import "@/locales/setup";
import "@/theme/interop";

import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { useAccountStore } from "@/stores/account";
import { useAreStoresHydrated } from "@/stores/hydration";

import { useStackOptions } from "./AccountStack";

void preventAutoHideAsync();

export function RootNavigator() {
  const [areFontsLoaded, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Figtree_700Bold,
    ...Ionicons.font,
  });
  const isReady = useAreStoresHydrated() && (areFontsLoaded || !!fontError);
  const role = useAccountStore((state) => state.account?.role);
  const stackOptions = useStackOptions();

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <Stack screenOptions={{ ...stackOptions, animation: "fade" }}>
          <Stack.Protected guard={role === undefined}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
          <Stack.Protected guard={role === "parent"}>
            <Stack.Screen name="(parent)" />
          </Stack.Protected>
          <Stack.Protected guard={role === "shop"}>
            <Stack.Screen name="staff" />
          </Stack.Protected>
          <Stack.Protected guard={role === "admin"}>
            <Stack.Screen name="admin" />
          </Stack.Protected>
          {/* A password link opens whether or not an account is signed in. */}
          <Stack.Screen name="password" />
        </Stack>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
