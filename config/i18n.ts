import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import { en } from "@/locales/en";
import { es } from "@/locales/es";
import { fr } from "@/locales/fr";
import { it } from "@/locales/it";
import type { Language } from "@/schemas/settings";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const TRANSLATIONS: Record<Language, typeof en> = { en, es, fr, it };

/** Returns an initialized i18next instance for `language`. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
