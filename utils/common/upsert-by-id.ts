/** Returns `items` with `item` at the index of the element that has its id, or appended when none has. */
export function upsertById<Item extends { id: string }>(items: readonly Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((other) => (other.id === item.id ? item : other))
    : [...items, item];
}
