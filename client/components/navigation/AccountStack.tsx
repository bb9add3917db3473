import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { Stack } from "expo-router";
import { Fragment, useState, type ComponentType, type PropsWithChildren } from "react";

import { createPersistOptions, createQueryClient } from "@/api/queryClient";
import { AccountContext } from "@/hooks/account";
import { useLiveUpdates } from "@/hooks/liveUpdates";
import { useLanguageSync, useProfileSync } from "@/hooks/profile";
import { useAccountStore } from "@/stores/account";

import { SheetProvider } from "./SheetProvider";

/** The screens of one signed-in role. RoleProvider runs inside the account's cache, above its screens. */
export function AccountStack({
  RoleProvider = Fragment,
}: {
  RoleProvider?: ComponentType<PropsWithChildren>;
}) {
  const account = useAccountStore((state) => state.account);
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <AccountCache key={account.id} accountId={account.id}>
        <ServerSync />
        <RoleProvider>
          <SheetProvider>
            <Stack screenOptions={{ headerShown: false }} />
          </SheetProvider>
        </RoleProvider>
      </AccountCache>
    </AccountContext>
  );
}

function ServerSync() {
  useLiveUpdates();
  useProfileSync();
  useLanguageSync();
  return null;
}

/** Each account has its own QueryClient, so a late response can never reach another account. */
function AccountCache({ accountId, children }: PropsWithChildren<{ accountId: string }>) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(accountId));
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
