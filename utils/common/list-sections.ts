import { groupBy } from "./group-by";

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
  return [...groupBy(items, getKey)].map(([key, groupedItems]) => ({
    key,
    title: getTitle(key),
    items: groupedItems,
  }));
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
