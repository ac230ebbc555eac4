import "intl-pluralrules";

import { createInstance, type TFunction } from "i18next";

import type { en } from "@/locales/en";
import type { Language } from "@/schemas/settings";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Only the language in use is evaluated. The casts keep each language type-checked against English. */
const TRANSLATION_LOADERS: Record<Language, () => typeof en> = {
  en: () => (require("@/locales/en") as typeof import("@/locales/en")).en,
  es: () => (require("@/locales/es") as typeof import("@/locales/es")).es,
  fr: () => (require("@/locales/fr") as typeof import("@/locales/fr")).fr,
  it: () => (require("@/locales/it") as typeof import("@/locales/it")).it,
  pt: () => (require("@/locales/pt") as typeof import("@/locales/pt")).pt,
  de: () => (require("@/locales/de") as typeof import("@/locales/de")).de,
};

/** Returns i18next's `t` for `language`. */
export function createTranslateFunction(language: Language): TFunction {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATION_LOADERS[language]() } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance.t;
}
