import { useColorScheme } from "react-native";

import colors from "./colors.json";

export type ColorToken = keyof typeof colors;

/** Resolves colour tokens for the props that take a colour value and no className. */
export function useColorResolver() {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  return (token: ColorToken) => colors[token][scheme];
}
