import { groupBy } from "es-toolkit/array/groupBy";

/** An object lists integer-like keys first and does not store `__proto__`. A prefixed key is neither. */
const KEY_PREFIX = "key:";

export interface ListSection<Item> {
  key: string;
  title: string;
  items: readonly Item[];
}

export type SectionListEntry<Item> =
  | { type: "header"; key: string; title: string }
  | { type: "item"; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Groups `items` by key. Sections are in the order of their first item. */
export function groupItems<Item, Key extends string>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
  getTitle: (key: Key) => string,
): ListSection<Item>[] {
  const groups = groupBy(items, (item) => KEY_PREFIX + getKey(item));
  return Object.entries(groups).map(([prefixedKey, groupedItems]) => {
    const key = prefixedKey.slice(KEY_PREFIX.length) as Key;
    return { key, title: getTitle(key), items: groupedItems };
  });
}

/** Returns the headers and items of the non-empty `sections` as one array, for a virtualized list. */
export function flattenSections<Item extends { id: string }>(
  sections: readonly ListSection<Item>[],
): SectionListEntry<Item>[] {
  const entries: SectionListEntry<Item>[] = [];
  for (const { key, title, items } of sections) {
    if (items.length > 0) entries.push({ type: "header", key, title });
    items.forEach((item, index) => {
      entries.push({
        type: "item",
        key: `${key}/${item.id}`,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      });
    });
  }
  return entries;
}
