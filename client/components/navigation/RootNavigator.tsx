import "@/global.css";
import "@/locales/setup";
import "@/theme/interop";

import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { Stack, ThemeProvider } from "expo-router";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { useAccountStore } from "@/stores/account";
import { useAreStoresHydrated } from "@/stores/hydration";
import { useNavigationTheme } from "@/theme/navigationTheme";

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
  const theme = useNavigationTheme();

  // The native root view is white by default, and shows behind the keyboard and during transitions.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ThemeProvider value={theme}>
          <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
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
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
