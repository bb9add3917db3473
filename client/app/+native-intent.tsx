import { recordIncomingLink } from "@/stores/incomingLink";

/** Expo Router calls this with each link that opens the app, before it checks the route's guard. */
export function redirectSystemPath({ path }: { path: string }) {
  recordIncomingLink(path);
  return path;
}
