import { useQuery } from "@tanstack/react-query";

import { useApiMutation } from "@/api/queryHooks";
import { useServices } from "@/services/ServicesContext";
import { useAccountStore } from "@/stores/account";

import { signOut, startSession } from "./account";

export function usePasswordResetMutation() {
  return useApiMutation({
    send: (api, body: { email: string }) => api.sendRequest("post", "/auth/reset", { body }),
    isErrorShownInline: true,
  });
}

export function usePasswordLinkQuery(token: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ["/auth/password-link", token],
    // A POST keeps the token out of the URL.
    queryFn: () => api.sendRequest("post", "/auth/password-link", { body: { token } }),
    staleTime: Infinity,
  });
}

/** Sets the password and signs in as the link's account, in place of any account that is signed in. */
export function useSetPasswordMutation(token: string) {
  return useApiMutation({
    send: async (api, password: string) => {
      const session = await api.sendRequest("post", "/auth/password", {
        body: { token, password },
      });
      if (useAccountStore.getState().account) await signOut(api);
      await startSession(api, session);
      return session.account;
    },
    isErrorShownInline: true,
  });
}
