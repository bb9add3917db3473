import { router } from "expo-router";

/** Goes back, or to the start of the app when a deep link left no history. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
