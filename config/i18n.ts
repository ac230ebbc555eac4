// Tree shaking drops an import without names unless it is the first of its file.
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

type Translate = (key: string, values?: { count?: number }) => string;

/** Caches the texts that have no interpolation value except `count`. A screen looks up hundreds of them. */
function memoizeTexts(translate: Translate): Translate {
  const texts = new Map<string, string>();
  return (key, values = {}) => {
    if (Object.keys(values).some((name) => name !== "count")) return translate(key, values);
    const cacheKey = `${key}:${values.count}`;
    const text = texts.get(cacheKey) ?? translate(key, values);
    texts.set(cacheKey, text);
    return text;
  };
}

/** Returns i18next's `t` for `language`. It takes a key and interpolation values, and no default text. */
export function createTranslateFunction(language: Language): TFunction {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return memoizeTexts(instance.t as Translate) as TFunction;
}
