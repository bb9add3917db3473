import "@/locales/setup";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import i18next from "i18next";

import { useAccountStore } from "@/stores/account";
import { useCartStore } from "@/stores/cart";
import { useConfirmationStore } from "@/stores/confirmation";
import { useIncomingLinkStore } from "@/stores/incomingLink";
import { useLanguageStore } from "@/stores/language";
import { useLicenceViewStore } from "@/stores/licenceViews";
import { useSaleDraftStore } from "@/stores/saleDraft";
import { useSnackbarStore } from "@/stores/snackbar";

import { FakeWebSocket } from "./FakeWebSocket";

// Time is fake under renderRouter; this covers a query's one retry.
configure({ asyncUtilTimeout: 4000 });

beforeEach(async () => {
  for (const store of [
    useAccountStore,
    useCartStore,
    useConfirmationStore,
    useIncomingLinkStore,
    useLanguageStore,
    useLicenceViewStore,
    useSaleDraftStore,
    useSnackbarStore,
  ]) {
    store.setState(store.getInitialState());
  }
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  FakeWebSocket.instances = [];
  jest.clearAllMocks();
  await i18next.changeLanguage("en");
  await AsyncStorage.clear();
});
