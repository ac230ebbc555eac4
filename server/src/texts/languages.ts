import { GERMAN_TEXTS } from "./de";
import { ENGLISH_TEXTS } from "./en";
import { SPANISH_TEXTS } from "./es";
import { FRENCH_TEXTS } from "./fr";
import { ITALIAN_TEXTS } from "./it";
import { PORTUGUESE_TEXTS } from "./pt";

/** Independent of the app's languages, because one server answers every released version of the app. */
export const TEXTS = {
  en: ENGLISH_TEXTS,
  es: SPANISH_TEXTS,
  fr: FRENCH_TEXTS,
  it: ITALIAN_TEXTS,
  pt: PORTUGUESE_TEXTS,
  de: GERMAN_TEXTS,
};
export type Language = keyof typeof TEXTS;

function isLanguage(name: string): name is Language {
  return Object.hasOwn(TEXTS, name);
}

/** Returns the first translated language among `tags`, such as "fr", "pt-BR" or "de;q=0.8", or else English. */
export function selectLanguage(tags: readonly string[]): Language {
  return (
    tags
      .map((tag) =>
        tag
          .trim()
          .toLowerCase()
          .replace(/[-_;].*/, ""),
      )
      .find(isLanguage) ?? "en"
  );
}
