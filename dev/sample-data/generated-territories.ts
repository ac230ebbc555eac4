import type { Records } from "@/schemas/records";
import type { Door, Street, Territory } from "@/schemas/territory";
import { addRecords } from "@/utils/records/collections";

import { createSeededRandom } from "./random";

export interface TerritorySizes {
  territoryCount: number;
  streetCount: number;
  doorsPerStreet: number;
}

/** Adds untried territories that each have `streetCount` streets. */
export function addGeneratedTerritories(records: Records, sizes: TerritorySizes, seed: number): Records {
  const random = createSeededRandom(seed);
  const createItems = <Item>(length: number, createItem: (name: string, id: string) => Item): Item[] =>
    Array.from({ length }, (_, index) => createItem(String(index + 1), random.drawId()));

  const territories = createItems(sizes.territoryCount, (name, id): Territory => ({ id, name }));
  const streets = territories.flatMap(({ id: territoryId }) =>
    createItems(sizes.streetCount, (name, id): Street => ({
      id,
      territoryId,
      kind: "street",
      name: `Street ${name}`,
      isNumberFirst: true,
    })),
  );
  const doors = streets.flatMap(({ id: streetId, territoryId }) =>
    createItems(sizes.doorsPerStreet, (label, id): Door => ({ id, territoryId, streetId, label, attempts: [] })),
  );
  return addRecords(addRecords(addRecords(records, "territories", territories), "streets", streets), "doors", doors);
}
