import { resolveAppLocale } from "@/utils/common/app-locale";

test.each([
  ["system", ["rm", "it", "fr"], "it-CH"],
  ["system", ["rm"], "en-CH"],
  ["system", ["de", "fr"], "de-CH"],
  ["system", ["pt"], "pt-CH"],
  ["fr", ["it"], "fr-CH"],
])("the language setting %s on a Swiss phone with %j gives %s", (language, languageCodes, expectedTag) => {
  expect(resolveAppLocale({ languageCodes, regionCode: "CH" }, { language, weekStart: "system" }).localeTag).toBe(
    expectedTag,
  );
});
