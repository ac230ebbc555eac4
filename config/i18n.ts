import "intl-pluralrules";

import { createInstance, type TFunction } from "i18next";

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

/** Returns i18next's `t` for `language`. */
export function createTranslateFunction(language: Language): TFunction {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance.t;
}
