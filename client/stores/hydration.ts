import { useSyncExternalStore } from "react";

import { useAccountStore } from "./account";
import { useCartStore } from "./cart";
import { useLanguageStore } from "./language";
import { useLicenceViewStore } from "./licenceViews";
import { useSaleDraftStore } from "./saleDraft";

const PERSISTED_STORES = [
  useAccountStore,
  useCartStore,
  useLanguageStore,
  useLicenceViewStore,
  useSaleDraftStore,
];

function subscribeToHydration(onChange: () => void) {
  const unsubscribers = PERSISTED_STORES.map((store) => store.persist.onFinishHydration(onChange));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** True once every persisted store has read the device's storage. */
export function useAreStoresHydrated() {
  return useSyncExternalStore(subscribeToHydration, () =>
    PERSISTED_STORES.every((store) => store.persist.hasHydrated()),
  );
}
