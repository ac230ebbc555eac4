import {
  ATTEMPT_OUTCOMES,
  MAX_DOOR_LABEL_LENGTH,
  MAX_DOOR_NOTE_LENGTH,
  MAX_STREET_NAME_LENGTH,
  MAX_TERRITORY_NAME_LENGTH,
  type Attempt,
} from "@/schemas/territory";
import { compareValues } from "@/utils/common/compare-values";
import { toSingleLine } from "@/utils/common/single-line";
import { getLabelKey } from "@/utils/territories/door-labels";

import type { ImportedDoor, ImportedStreet, ImportedTerritory } from "../import-batch";
import { getOrCreate } from "../match-keys";
import { getStreetKey } from "../plan-territories";
import { parseTime } from "./cell-dates";
import { parseBoolean } from "./cell-values";
import type { RowConverter, RowReader } from "./row-reader";
import { findTermValue, type Field } from "./terms";

function readLine(row: RowReader, field: Field, maxLength: number): string {
  return row.limitText(field, maxLength, toSingleLine(row.getText(field)));
}

function readTerritory(row: RowReader): ImportedTerritory["territory"] {
  const name = readLine(row, "territory", MAX_TERRITORY_NAME_LENGTH);
  if (name === "") throw row.createError("missingValue", "territory");
  return {
    name,
    returnBy: row.read("returnBy", row.parseDate, "invalidDate"),
    lastFinishedDate: row.read("lastFinished", row.parseDate, "invalidDate"),
  };
}

function readStreet(row: RowReader): ImportedStreet["street"] {
  return {
    kind: row.read("building", parseBoolean, "invalidValue") ? "building" : "street",
    name: readLine(row, "street", MAX_STREET_NAME_LENGTH),
    locality: readLine(row, "city", MAX_STREET_NAME_LENGTH) || undefined,
    isNumberFirst: row.read("numberFirst", parseBoolean, "invalidValue") ?? row.isBefore("houseNumber", "street"),
    ...row.readCoordinates("streetLatitude", "streetLongitude"),
  };
}

/** An attempt needs its date, time and outcome. The cells of an incomplete one are kept as text. */
function readAttempts(row: RowReader): Attempt[] {
  const date = row.parseDate(row.getText("visitDate"));
  const time = parseTime(row.getText("visitTime"));
  const outcome = findTermValue(row.getText("outcome"), ATTEMPT_OUTCOMES);
  if (date && time && outcome) return [{ date, time, outcome }];
  for (const field of ["visitDate", "visitTime", "outcome"] as const) row.keepCell(field);
  return [];
}

function readDoor(row: RowReader): ImportedDoor {
  const [callName = "", callAddress = ""] = row.getText("doorCall").split("\n");
  const fields = {
    label: readLine(row, "houseNumber", MAX_DOOR_LABEL_LENGTH),
    ...row.readCoordinates("latitude", "longitude"),
    attempts: readAttempts(row),
    doNotCallDate: row.read("doNotCall", row.parseDate, "invalidDate"),
    call: callName === "" ? undefined : { name: callName, address: callAddress },
  };
  const note = [...row.listTexts("notes"), ...row.listKeptLines()].join("\n");
  return { ...fields, note: row.limitText("notes", MAX_DOOR_NOTE_LENGTH, note) || undefined };
}

/** Converts a sheet with a row for each door or attempt. A row without a door adds only its street or territory. */
export function createDoorConverter(): RowConverter {
  const territoriesByKey = new Map<string, ImportedTerritory>();
  const streetsByKey = new Map<string, ImportedStreet>();
  const doorsByKey = new Map<string, ImportedDoor>();

  function addRow(row: RowReader): void {
    const territory = readTerritory(row);
    const street = readStreet(row);
    const door = readDoor(row);
    if (door.label !== "" && street.name === "") throw row.createError("missingValue", "street");
    if (door.label === "" && (door.note ?? door.doNotCallDate ?? door.attempts[0])) {
      throw row.createError("missingValue", "houseNumber");
    }

    const territoryKey = getLabelKey(territory.name);
    const { streets } = getOrCreate(territoriesByKey, territoryKey, () => ({ territory, streets: [] }));
    if (street.name === "") return;
    const streetKey = `${territoryKey}\n${getStreetKey(street)}`;
    const { doors } = getOrCreate(streetsByKey, streetKey, () => appendItem(streets, { street, doors: [] }));
    if (door.label === "") return;
    const doorKey = `${streetKey}\n${getLabelKey(door.label)}`;
    const collectedDoor = getOrCreate(doorsByKey, doorKey, () => appendItem(doors, { ...door, attempts: [] }));
    collectedDoor.attempts.push(...door.attempts);
    collectedDoor.attempts.sort((left, right) => compareValues(left.date + left.time, right.date + right.time));
    collectedDoor.note ??= door.note;
    collectedDoor.doNotCallDate ??= door.doNotCallDate;
  }

  return { addRow, getResult: () => ({ territories: [...territoriesByKey.values()] }) };
}

function appendItem<Item>(items: Item[], item: NoInfer<Item>): Item {
  items.push(item);
  return item;
}
