import { DarkTheme, DefaultTheme } from "expo-router";
import { useColorScheme } from "react-native";

import colors from "./colors.json";

function buildNavigationTheme(baseTheme: typeof DefaultTheme, scheme: "light" | "dark") {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.brand[scheme],
      background: colors.canvas[scheme],
      card: colors.surface[scheme],
      text: colors.foreground[scheme],
      border: colors.border[scheme],
    },
  };
}

const LIGHT_THEME = buildNavigationTheme(DefaultTheme, "light");
const DARK_THEME = buildNavigationTheme(DarkTheme, "dark");

/** The colours of the navigators' own views, which show behind a screen during a transition. */
export function useNavigationTheme() {
  return useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
}
