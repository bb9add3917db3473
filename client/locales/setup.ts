// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import { useLanguageStore, type LanguageChoice } from "@/stores/language";

import { resources, type Language, type Messages } from "./resources";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export function resolveLanguage(choice: LanguageChoice): Language {
  if (choice !== "device") return choice;
  const supported = getLocales().find(
    ({ languageCode }) => languageCode === "en" || languageCode === "es",
  );
  return supported?.languageCode === "es" ? "es" : "en";
}

void i18next.use(initReactI18next).init({
  resources,
  lng: resolveLanguage(useLanguageStore.getState().choice),
  fallbackLng: "en",
  initAsync: false,
  // React Native renders text as text, so escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

// This also runs when the stored choice has been read, before the first screen renders.
useLanguageStore.subscribe(({ choice }, previous) => {
  if (choice !== previous.choice) void i18next.changeLanguage(resolveLanguage(choice));
});
