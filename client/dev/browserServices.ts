import { TextInput } from "react-native";
import { createApiClient } from "@/api/client";
import type { TokenStorage } from "@/api/tokens";
import type { Services } from "@/services/ServicesContext";
import { recordIncomingLink } from "@/stores/incomingLink";

import { browserBarcodeScanner } from "./browserBarcodeScanner";
import { BrowserDateTimeDialog } from "./BrowserDateTimeDialog";
import { browserFileService } from "./browserFileService";

const TOKEN_STORAGE_KEY = "cabas.dev.tokens";

const localTokenStorage: TokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(TOKEN_STORAGE_KEY) ?? "null"),
  save: async (tokens) => localStorage.setItem(TOKEN_STORAGE_KEY, JSON.stringify(tokens)),
};

/** The e2e tests run a server for each test and name it in `cabasApiUrl`. */
export function getBrowserApiUrl(defaultPort: number) {
  return (
    (globalThis as { cabasApiUrl?: string }).cabasApiUrl ??
    `http://${location.hostname}:${defaultPort}`
  );
}

/** The web build compiles Tailwind's grey ::placeholder rule into one that colours an empty input itself. */
function restoreEmptyInputColor() {
  const style = document.createElement("style");
  style.textContent = ":placeholder-shown { color: rgb(var(--color-foreground)) !important }";
  document.head.append(style);
}

/** Stand-ins for what a phone has and a browser lacks. */
export function createBrowserServices(baseUrl: string): Omit<Services, "paymentSheet"> {
  // Inputs inside a bottom sheet call this, and react-native-web does not define it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  restoreEmptyInputColor();
  // Expo Router calls app/+native-intent on a phone only.
  recordIncomingLink(location.pathname + location.search);
  return {
    api: createApiClient({ baseUrl, tokenStorage: localTokenStorage }),
    files: browserFileService,
    barcodeScanner: browserBarcodeScanner,
    DateTimeDialog: BrowserDateTimeDialog,
  };
}
