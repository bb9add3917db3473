import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage, type PersistOptions } from "zustand/middleware";

/** Options for a store that survives a restart. A new `version` needs a `migrate` from every older one. */
export function buildPersistOptions<State>(name: string, version: number): PersistOptions<State> {
  return { name: `cabas.${name}`, version, storage: createJSONStorage(() => AsyncStorage) };
}
