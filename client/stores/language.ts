import { create } from "zustand";
import { persist } from "zustand/middleware";

import type { Language } from "@/locales/resources";

import { buildPersistOptions } from "./deviceStorage";

export type LanguageChoice = Language | "device";

type LanguageState = {
  choice: LanguageChoice;
  /** True from a new choice until the server, which writes the mail, has stored it. */
  isUploadPending: boolean;
};

export const useLanguageStore = create(
  persist<LanguageState>(
    () => ({ choice: "device", isUploadPending: false }),
    buildPersistOptions("language", 1),
  ),
);

export function chooseLanguage(choice: LanguageChoice) {
  useLanguageStore.setState({ choice, isUploadPending: true });
}

export function markLanguageUploaded(uploadedChoice: LanguageChoice) {
  useLanguageStore.setState(({ choice }) => ({ isUploadPending: choice !== uploadedChoice }));
}
