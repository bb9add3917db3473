// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

import { resources, type Language, type Messages } from "./resources";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export function getDeviceLanguage(): Language {
  const supported = getLocales().find(
    ({ languageCode }) => languageCode === "en" || languageCode === "es",
  );
  return supported?.languageCode === "es" ? "es" : "en";
}

void i18next.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: "en",
  initAsync: false,
  // React Native renders text as text, so escaping would only corrupt names.
  interpolation: { escapeValue: false },
});
