import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { Schema } from "@/api/types";

import { buildPersistOptions } from "./deviceStorage";
import { clearIncomingLink, restrictIncomingLink } from "./incomingLink";

type AccountState = {
  account: Schema<"Account"> | null;
  /** True after the server ended the session, until the next sign-in. */
  hasExpired: boolean;
};

export const useAccountStore = create(
  persist<AccountState>(
    () => ({ account: null, hasExpired: false }),
    buildPersistOptions("account", 1),
  ),
);

export function buildCacheStorageKey(accountId: string) {
  return `cabas.cache.${accountId}`;
}

export function setSignedInAccount(account: Schema<"Account">) {
  useAccountStore.setState({ account, hasExpired: false });
}

/** Does nothing unless `account` is the one that is signed in. */
export function updateSignedInAccount(account: Schema<"Account">) {
  if (useAccountStore.getState().account?.id === account.id) useAccountStore.setState({ account });
}

/** Leaves the account and erases its cached responses. Its cart and queued licence views stay. */
export async function endSession({ hasExpired }: { hasExpired: boolean }) {
  const { account } = useAccountStore.getState();
  // Signing out makes requests in flight fail as expired, in either order; the sign-out prevails.
  if (!account && hasExpired) return;
  if (account && hasExpired) restrictIncomingLink(account.id);
  else clearIncomingLink();
  useAccountStore.setState({ account: null, hasExpired });
  if (account) await AsyncStorage.removeItem(buildCacheStorageKey(account.id));
}
