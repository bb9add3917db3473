import { useMutation } from "@tanstack/react-query";
import { createContext, use } from "react";

import { useApiMutation, useApiQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";
import type { ApiClient } from "@/api/client";
import { useServices } from "@/services/ServicesContext";
import { endSession, setSignedInAccount } from "@/stores/account";
import { openIncomingLink } from "@/utils/navigation";

export const AccountContext = createContext<Schema<"Account"> | null>(null);

/** The signed-in account, on any screen that needs a sign-in. */
export function useAccount() {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount requires a signed-in AccountStack");
  return account;
}

export async function startSession(api: ApiClient, session: Schema<"Session">) {
  await api.tokenManager.replaceSession(session);
  setSignedInAccount(session.account);
}

export function useSignInMutation() {
  return useApiMutation({
    isErrorShownInline: true,
    send: async (api, body: { email: string; password: string }) =>
      startSession(api, await api.sendRequest("post", "/auth/login", { body })),
    onSuccess: openIncomingLink,
  });
}

const SIGN_OUT_TIMEOUT_MS = 3000;

export async function signOut(api: ApiClient) {
  // The device signs out even if the server cannot be told.
  await api
    .sendRawRequest({ method: "post", url: "/auth/logout", timeout: SIGN_OUT_TIMEOUT_MS })
    .catch(() => undefined);
  await api.tokenManager.replaceSession(null);
  await endSession({ hasExpired: false });
}

export function useSignOutMutation() {
  const { api } = useServices();
  return useMutation({ mutationFn: () => signOut(api) });
}

export function useLegalLinksQuery() {
  return useApiQuery("/legal-links", {});
}
