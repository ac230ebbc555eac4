import { groupBy } from "es-toolkit/array/groupBy";

import type { Records } from "@/schemas/records";
import type { Door, Street, Territory } from "@/schemas/territory";
import type { TaskOptions } from "@/types/task";
import { findActiveCalls } from "@/utils/records/call-records";
import { listGroup, listRecords } from "@/utils/records/collections";
import { sortByLabel } from "@/utils/territories/door-labels";

import { forEachInSlices, GROUPS_PER_SLICE } from "../slices";
import type { CellWriter, ExportRow, ExportTable } from "./cell-writer";
import { escapeText } from "../spreadsheet/text-escaping";

const FIELDS: ExportTable["fields"] = [
  ...(["territory", "street", "houseNumber", "visitDate", "visitTime", "outcome", "notes", "doNotCall"] as const),
  ...(["doorCall", "latitude", "longitude", "city", "building", "numberFirst"] as const),
  ...(["streetLatitude", "streetLongitude", "returnBy", "lastFinished"] as const),
];

/** Returns `cells` repeated in each of `rows`, or alone when there is none. */
function prefixRows(cells: ExportRow, rows: readonly ExportRow[]): ExportRow[] {
  return rows.length > 0 ? rows.map((row) => ({ ...cells, ...row })) : [cells];
}

function createDoorRows(records: Records, door: Door, writer: CellWriter): ExportRow[] {
  const [call] = findActiveCalls(records, door.callId ? [door.callId] : []);
  const cells = {
    houseNumber: escapeText(door.label),
    notes: escapeText(door.note ?? ""),
    doNotCall: door.doNotCallDate,
    doorCall: call && escapeText(`${call.name}\n${call.address}`.trim()),
    latitude: door.lat,
    longitude: door.lng,
  };
  const attemptRows = door.attempts.map(({ date, time, outcome }) => ({
    visitDate: date,
    visitTime: time,
    outcome: writer.formatValue(outcome),
  }));
  return prefixRows(cells, attemptRows);
}

function createStreetCells(street: Street, writer: CellWriter): ExportRow {
  return {
    street: escapeText(street.name),
    city: escapeText(street.locality ?? ""),
    building: writer.formatBoolean(street.kind === "building"),
    numberFirst: writer.formatBoolean(street.isNumberFirst),
    streetLatitude: street.lat,
    streetLongitude: street.lng,
  };
}

function createTerritoryRows(records: Records, territory: Territory, writer: CellWriter): ExportRow[] {
  const doorsByStreetId = groupBy(listGroup(records, "doors", territory.id), ({ streetId }) => streetId);
  const streetRows = listGroup(records, "streets", territory.id).flatMap((street) => {
    const doors = sortByLabel(doorsByStreetId[street.id] ?? [], ({ label }) => label);
    const doorRows = doors.flatMap((door) => createDoorRows(records, door, writer));
    return prefixRows(createStreetCells(street, writer), doorRows);
  });
  const { name, returnBy, lastFinishedDate } = territory;
  return prefixRows({ territory: escapeText(name), returnBy, lastFinished: lastFinishedDate }, streetRows);
}

/** Has a row for each attempt, and one for a door, street or territory that has nothing below it. */
export async function createDoorTable(
  records: Records,
  writer: CellWriter,
  options: TaskOptions,
): Promise<ExportTable> {
  const rowLists: ExportRow[][] = [];
  await forEachInSlices(
    sortByLabel(listRecords(records.territories), ({ name }) => name),
    options,
    (territory) => rowLists.push(createTerritoryRows(records, territory, writer)),
    GROUPS_PER_SLICE,
  );
  return { fields: FIELDS, rows: rowLists.flat() };
}
