import { EMPTY_RECORDS } from "@/utils/records/empty-records";
import { listRangeLabels } from "@/utils/territories/door-labels";
import { putTerritoryRecords } from "@/utils/territories/territory-records";

export const TERRITORY = { id: "territory-1", name: "14" };
export const STREET = {
  id: "street-1",
  territoryId: TERRITORY.id,
  kind: "street",
  name: "Mill Road",
  isNumberFirst: true,
};

export function createDoorFixture(label, overrides = {}) {
  const id = `door-${label.replaceAll(" ", "-")}`;
  return { id, territoryId: TERRITORY.id, streetId: STREET.id, label, attempts: [], ...overrides };
}

/** Adds one street. `doorFields` maps a label to the fields of its door. */
export function createTerritoryFixture({ labels = listRangeLabels(1, 23, "odd"), doorFields = {}, street = {} } = {}) {
  return putTerritoryRecords(EMPTY_RECORDS, TERRITORY.id, {
    territories: [TERRITORY],
    streets: [{ ...STREET, ...street }],
    doors: labels.map((label) => createDoorFixture(label, doorFields[label])),
  });
}
