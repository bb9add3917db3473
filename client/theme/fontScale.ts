import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.3;

/** True when the system's text size leaves no room for a row's controls beside its text. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
