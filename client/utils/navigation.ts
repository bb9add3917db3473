import { router, type Href } from "expo-router";

import { useAccountStore } from "@/stores/account";
import { consumeIncomingLink } from "@/stores/incomingLink";

import { ROLE_ROUTES } from "./roleRoutes";

/** The first screen of whoever is signed in. "/" is a parent's route, closed to everyone else. */
export function getStartRoute() {
  const { account } = useAccountStore.getState();
  return account ? ROLE_ROUTES[account.role].home : "/sign-in";
}

/** Goes back, or to the start of the app when a deep link left no history. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace(getStartRoute());
}

/** After a sign-in, opens the screen of the link that had to wait for it, if there is one. */
export function openIncomingLink() {
  const { account } = useAccountStore.getState();
  const appPath = account && consumeIncomingLink(account);
  if (appPath) router.navigate(appPath as Href);
}
