import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import type { TokenStorage } from "@/api/tokens";

const STORAGE_KEY = "cabas.tokens.v1";

export const keychainTokenStorage: TokenStorage = {
  load: async () => JSON.parse((await getItemAsync(STORAGE_KEY)) ?? "null"),
  save: (tokens) =>
    tokens ? setItemAsync(STORAGE_KEY, JSON.stringify(tokens)) : deleteItemAsync(STORAGE_KEY),
};
