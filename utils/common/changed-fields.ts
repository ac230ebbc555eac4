/** Returns the fields of `edited` that differ from `base`. Records are immutable, so references are compared. */
export function pickChangedFields<Item extends object>(base: Partial<Item>, edited: Item): Partial<Item> {
  const fieldNames = Object.keys({ ...base, ...edited }) as (keyof Item)[];
  const changedNames = fieldNames.filter((name) => base[name] !== edited[name]);
  return Object.fromEntries(changedNames.map((name) => [name, edited[name]])) as Partial<Item>;
}
