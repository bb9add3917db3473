import { create } from "zustand";

import type { Schema } from "@/api/types";
import { getRouteRole } from "@/utils/roleRoutes";

type IncomingLink = {
  appPath: string;
  /** Set when the link reached an account whose session then expired. */
  accountId?: string;
};

/** The last link to a screen that needs a sign-in. It is not persisted, so a restart discards it. */
export const useIncomingLinkStore = create<{ link?: IncomingLink }>(() => ({ link: undefined }));

/** `url` is "cabas://orders/1" or "/orders/1". */
export function recordIncomingLink(url: string) {
  const appPath = url.replace(/^cabas:\/+/, "/");
  if (getRouteRole(appPath)) useIncomingLinkStore.setState({ link: { appPath } });
}

export function restrictIncomingLink(accountId: string) {
  useIncomingLinkStore.setState(({ link }) => ({ link: link && { ...link, accountId } }));
}

export function clearIncomingLink() {
  useIncomingLinkStore.setState({ link: undefined });
}

/** Clears the link, and returns its path if `account` may open it. */
export function consumeIncomingLink(account: Schema<"Account">) {
  const { link } = useIncomingLinkStore.getState();
  clearIncomingLink();
  if (!link || getRouteRole(link.appPath) !== account.role) return undefined;
  return !link.accountId || link.accountId === account.id ? link.appPath : undefined;
}
