/** Characters that Unicode does not decompose, with what a user types for them. */
const CHARACTER_FOLDS: Record<string, string> = { ß: "ss", æ: "ae", œ: "oe", ø: "o", đ: "d", ł: "l", ı: "i", "’": "'" };
const FOLDED_CHARACTER_PATTERN = /[\u0300-\u036f]|[ßæœøđłı’]/g;

/** Returns `text` in lower case and without accents. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(FOLDED_CHARACTER_PATTERN, (character) => CHARACTER_FOLDS[character] ?? "");
}

/** Returns the `items` whose normalized text contains every word of `query`. */
export function filterBySearchQuery<Item>(
  items: readonly Item[],
  query: string,
  getNormalizedText: (item: Item) => string,
): readonly Item[] {
  const words: string[] = normalizeSearchText(query).match(/\S+/g) ?? [];
  return items.filter((item) => {
    const text = getNormalizedText(item);
    return words.every((word) => text.includes(word));
  });
}
