import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useApiMutation, useApiQuery } from "@/api/queryHooks";
import { buildQueryKey, invalidatePaths } from "@/api/queryKeys";
import type { Schema } from "@/api/types";
import { resolveLanguage } from "@/locales/setup";
import { useServices } from "@/services/ServicesContext";
import { updateSignedInAccount } from "@/stores/account";
import { markLanguageUploaded, useLanguageStore } from "@/stores/language";

import { useIsOnline } from "./connectivity";

const PROFILE_KEY = buildQueryKey("/me");

export function useProfileQuery() {
  return useApiQuery("/me", {});
}

/** Copies the server's profile to the stored account, whichever device or administrator changed it. */
export function useProfileSync() {
  const { data: profile } = useProfileQuery();
  useEffect(() => {
    if (!profile) return;
    const { id, role, fullName, email, phone, schoolId } = profile;
    updateSignedInAccount({ id, role, fullName, email, phone, schoolId });
  }, [profile]);
}

/** Sends a new language to the server once there is a connection, then refetches its translated texts. */
export function useLanguageSync() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { choice, isUploadPending } = useLanguageStore();

  useEffect(() => {
    if (!isUploadPending || !isOnline) return;
    void queryClient.invalidateQueries();
    api
      .sendRequest("patch", "/me/mail-settings", { body: { language: resolveLanguage(choice) } })
      .then(() => markLanguageUploaded(choice))
      // The upload stays pending, and the next reconnection or start repeats it.
      .catch(() => undefined);
  }, [api, queryClient, choice, isUploadPending, isOnline]);
}

export function useUpdateProfileMutation() {
  return useApiMutation({
    send: (api, body: Schema<"ProfileInput">) => api.sendRequest("put", "/me", { body }),
    invalidates: ["/me"],
    isErrorShownInline: true,
  });
}

export function useChangePasswordMutation() {
  return useApiMutation({
    send: (api, body: Schema<"PasswordChange">) =>
      api.sendRequest("post", "/me/password", { body }),
    isErrorShownInline: true,
  });
}

type MailToggle = { category: Schema<"NotificationCategory">; isEnabled: boolean };

/** Moves the switch at once, and moves it back if the request fails. */
export function useMailToggleMutation() {
  const queryClient = useQueryClient();

  function showToggle({ category, isEnabled }: MailToggle) {
    queryClient.setQueryData<Schema<"Profile">>(PROFILE_KEY, (profile) => {
      if (!profile) return undefined;
      const others = profile.mutedMailCategories.filter((muted) => muted !== category);
      return { ...profile, mutedMailCategories: isEnabled ? others : [...others, category] };
    });
  }

  return useApiMutation<MailToggle>({
    // One scope sends quick taps in order.
    scope: { id: "mailToggle" },
    send: (api) => {
      const profile = queryClient.getQueryData<Schema<"Profile">>(PROFILE_KEY);
      const body = { mutedMailCategories: profile?.mutedMailCategories };
      return api.sendRequest("patch", "/me/mail-settings", { body });
    },
    onMutate: async (toggle) => {
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      showToggle(toggle);
    },
    onError: (_error, toggle) => {
      showToggle({ ...toggle, isEnabled: !toggle.isEnabled });
      void invalidatePaths(queryClient, ["/me"]);
    },
  });
}
