import type { Call } from "@/schemas/call";
import { normalizeSearchText } from "@/utils/common/search-text";

/** Returns a key that is equal for texts that differ only in case, accents, spacing and punctuation. */
export function getMatchKey(text: string): string {
  return normalizeSearchText(text).replace(/[\s.,;:!?'"()/_*#–—-]+/g, "");
}

/** Identifies a person by name and address. Without an address the phone tells namesakes apart, and last the pin. */
export function getCallKey(call: Pick<Call, "name" | "address" | "phoneNote" | "lat" | "lng">): string {
  if (call.address !== "") return `${getMatchKey(call.name)}\n${getMatchKey(call.address)}`;
  const position = call.name === "" ? `${call.lat},${call.lng}` : "";
  return `${getMatchKey(call.name)}\n\n${getMatchKey(call.phoneNote ?? "")}\n${position}`;
}

/** Returns a function that gives each of `items` out once, by its key. Equal records are thereby matched in pairs. */
export function createMatcher<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): (key: string) => Item | undefined {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) getOrCreate(itemsByKey, getKey(item), () => []).push(item);
  return (key) => itemsByKey.get(key)?.shift();
}

export function getOrCreate<Key, Value>(map: Map<Key, Value>, key: Key, createValue: () => NoInfer<Value>): Value {
  const value = map.get(key) ?? createValue();
  map.set(key, value);
  return value;
}
