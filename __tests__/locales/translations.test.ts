import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { createTranslateFunction } from "@/config/i18n";
import { en } from "@/locales/en";
import { LANGUAGES } from "@/schemas/settings";

const SOURCE_DIRECTORIES = ["app", "components", "hooks", "services", "stores", "utils"];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns a `[dottedKey, text]` pair for each string in `messages`. */
function flattenMessages(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function readMessages(language) {
  return readdirSync(`locales/${language}`)
    .filter((fileName) => fileName.endsWith(".json"))
    .flatMap((fileName) =>
      flattenMessages(JSON.parse(readFileSync(`locales/${language}/${fileName}`, "utf8")), `${fileName}:`),
    );
}

const listBaseKeys = (messages) => [...new Set(messages.map(([key]) => key.replace(PLURAL_SUFFIX, "")))].sort();
const listPlaceholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort();

/** Returns a pattern for each dotted string literal in the app. A `${…}` in it matches within one key segment. */
function listKeyPatterns() {
  const source = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), "utf8"))
    .join("\n");
  const literals = source.match(/(?<=["`])\w+\.(?:[\w.]|\$\{[^}]*\})+(?=["`])/g);
  return literals.map(
    (literal) => new RegExp(`^${literal.replace(/\$\{[^}]*\}/g, "[\\w-]+").replaceAll(".", "\\.")}$`),
  );
}

describe.each(LANGUAGES.filter((language) => language !== "en"))("the %s translation", (language) => {
  const englishMessages = readMessages("en");
  const messages = readMessages(language);

  test("has the English keys", () => {
    expect(listBaseKeys(messages)).toEqual(listBaseKeys(englishMessages));
  });

  test("leaves no built-in title in English", () => {
    const englishTitles = englishMessages.filter(([key]) => key.includes(":builtIn.")).map(([, title]) => title);
    expect(messages.filter(([, text]) => englishTitles.includes(text))).toEqual([]);
  });

  test("has the English placeholders", () => {
    const englishTexts = new Map(englishMessages);
    for (const [key, text] of messages) {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, "_other")) ?? "";
      expect([key, listPlaceholders(text)]).toEqual([key, listPlaceholders(englishText)]);
    }
  });
});

test.each(LANGUAGES)("each plural in %s has the language's plural categories", (language) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const plurals = readMessages(language).filter(([key]) => PLURAL_SUFFIX.test(key));
  const expectedKeys = listBaseKeys(plurals).flatMap((key) => pluralCategories.map((category) => `${key}_${category}`));
  expect(plurals.map(([key]) => key).sort()).toEqual(expectedKeys.sort());
});

test.each([
  ["en", "0 hours"],
  ["es", "0 horas"],
  ["fr", "0 heure"],
  ["it", "0 ore"],
  ["pt", "0 hora"],
  ["de", "0 Stunden"],
])("a count of 0 in %s reads %j", (language, expectedText) => {
  expect(createTranslateFunction(language)("figures.hourCount", { count: 0 })).toBe(expectedText);
});

test("French has no breaking space beside its punctuation", () => {
  expect(readMessages("fr").filter(([, text]) => / [:;?!»]|« /.test(text))).toEqual([]);
});

test("the app uses every English key", () => {
  const patterns = listKeyPatterns();
  const unusedKeys = listBaseKeys(flattenMessages(en)).filter((key) => !patterns.some((pattern) => pattern.test(key)));
  expect(unusedKeys).toEqual([]);
});
