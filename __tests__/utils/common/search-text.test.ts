import { normalizeSearchText } from "@/utils/common/search-text";

test.each([
  ["Lætitia", "laetitia"],
  ["Sacré-Cœur", "sacre-coeur"],
  ["Đặng", "dang"],
  ["Łukasz", "lukasz"],
  ["Yılmaz", "yilmaz"],
])("folds %s, which Unicode does not decompose fully, to %s", (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
