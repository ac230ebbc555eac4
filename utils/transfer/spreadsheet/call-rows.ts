import { omitBy } from "es-toolkit/object/omitBy";
import { isUndefined } from "es-toolkit/predicate/isUndefined";

import { INTERVAL_WEEK_COUNTS, type Schedule } from "@/schemas/appointment";
import { PRIORITIES } from "@/schemas/call";
import {
  MAX_ADDRESS_LENGTH,
  MAX_CALL_NOTES_LENGTH,
  MAX_COUNT,
  MAX_NAME_LENGTH,
  MAX_PHONE_NOTE_LENGTH,
  MAX_TOPIC_LENGTH,
  MAX_VISIT_NOTES_LENGTH,
} from "@/schemas/limits";
import { DAY_PARTS, VISIT_OUTCOMES } from "@/schemas/visit";
import { toSingleLine } from "@/utils/common/single-line";

import type { ImportedCall, ImportedVisit } from "../import-batch";
import { getCallKey } from "../match-keys";
import { parseTime } from "./cell-dates";
import { parseBoolean, parseCount, parseTitle, parseTitles } from "./cell-values";
import type { RowConverter, RowReader } from "./row-reader";
import { findTermValue, type Field } from "./terms";

type CallFields = ImportedCall["call"];

/** Google Contacts puts several values in one cell. */
const VALUE_SEPARATOR = " ::: ";

function parseLesson(cell: string): number | undefined {
  const lesson = parseCount(cell);
  return lesson && lesson <= MAX_COUNT ? lesson : undefined;
}

function containsWords(text: string, words: string): boolean {
  const padWords = (value: string): string => ` ${value.replace(/[\s,]+/g, " ")} `;
  return words === "" || padWords(text).includes(padWords(words));
}

/** Beside a column for the other part, "Nombre" is the first name and "Nom" the last. */
function readName(row: RowReader): string {
  const name = row.getText("name");
  const parts = [row.getText("firstName"), row.getText("middleName"), row.getText("lastName")];
  const [firstName, middleName, lastName] = parts.map((part) => (containsWords(name, part) ? "" : part));
  return row.limitText("name", MAX_NAME_LENGTH, toSingleLine([firstName, name, middleName, lastName].join(" ")));
}

/** Takes the address column, and adds the parts from other columns that it lacks. */
function readAddress(row: RowReader): string {
  const readFirstValue = (field: Field): string => row.getText(field).split(VALUE_SEPARATOR)[0] ?? "";
  const fullAddress = readFirstValue("address");
  const joinMissingParts = (...fields: Field[]): string =>
    fields
      .map(readFirstValue)
      .filter((part) => !containsWords(fullAddress, part))
      .join(" ");
  if (row.getText("address").includes(VALUE_SEPARATOR)) row.keepCell("address");
  const isNumberFirst = row.isBefore("houseNumber", "street");
  const street = isNumberFirst ? joinMissingParts("houseNumber", "street") : joinMissingParts("street", "houseNumber");
  const isCityFirst = row.isBefore("city", "postalCode");
  const locality = isCityFirst ? joinMissingParts("city", "postalCode") : joinMissingParts("postalCode", "city");
  const lines = [...fullAddress.split("\n"), street, locality];
  return row.limitText("address", MAX_ADDRESS_LENGTH, lines.map(toSingleLine).filter(Boolean).join(", "));
}

function readSchedule(row: RowReader): Schedule {
  const nextVisit = row.readOrKeep("nextVisit", row.parseDate);
  if (!nextVisit) {
    for (const field of ["nextVisitTime", "topic", "repeatWeeks"] as const) row.keepCell(field);
    return {};
  }
  const appointment = {
    time: row.readOrKeep("nextVisitTime", parseTime),
    topic: row.readOrKeep("topic", (topic) => (topic.length <= MAX_TOPIC_LENGTH ? topic : undefined)),
    remind: row.readOrKeep("remind", parseBoolean),
    intervalWeeks: row.readOrKeep("repeatWeeks", (cell) =>
      INTERVAL_WEEK_COUNTS.find((count) => count === parseCount(cell)),
    ),
  };
  const cellTime = parseTime(row.getText("nextVisit"));
  // Spreadsheets append midnight to a date that has no time.
  if (cellTime !== "00:00") appointment.time ??= cellTime;
  return Object.values(appointment).some((value) => value !== undefined) ? { nextVisit, appointment } : { nextVisit };
}

function readScheduleAndStudy(row: RowReader): Schedule & Pick<CallFields, "study"> {
  const schedule = readSchedule(row);
  const status = row.readOrKeep("study", (cell) => findTermValue(cell, ["yes", "no", "paused"]));
  if (status === undefined || status === "no") {
    row.keepCell("studyTitle");
    row.keepCell("lesson");
    return schedule;
  }
  const study = {
    publicationId: row.readOrKeep("studyTitle", parseTitle),
    lesson: row.readOrKeep("lesson", parseLesson),
  };
  return status === "paused" ? { study: { ...study, pausedSchedule: schedule } } : { ...schedule, study };
}

function readVisits(row: RowReader): ImportedVisit[] {
  const firstDate = row.readOrKeep("firstVisit", row.parsePastDate);
  const date = row.readOrKeep("visitDate", row.parsePastDate);
  const visits: ImportedVisit[] = [];
  if (firstDate && firstDate !== date)
    visits.push({ date: firstDate, outcome: "firstCall", notes: "", placements: {} });
  if (!date) {
    for (const field of ["outcome", "visitNotes", "titles", "dayPart", "visitLesson"] as const) row.keepCell(field);
    return visits;
  }
  const outcome = row.readOrKeep("outcome", (cell) => findTermValue(cell, VISIT_OUTCOMES));
  visits.push({
    date,
    outcome: outcome ?? (firstDate === date ? "firstCall" : "returnVisit"),
    notes: row.limitText("visitNotes", MAX_VISIT_NOTES_LENGTH),
    placements: row.readOrKeep("titles", parseTitles) ?? {},
    dayPart: row.readOrKeep("dayPart", (cell) =>
      outcome === "notAtHome" ? findTermValue(cell, DAY_PARTS) : undefined,
    ),
    lesson: row.readOrKeep("visitLesson", (cell) => (outcome === "study" ? parseLesson(cell) : undefined)),
  });
  return visits;
}

/** Reads all but the notes. A field without a value is undefined, so that a later row can supply it. */
function readCallFields(row: RowReader): Partial<CallFields> & Pick<CallFields, "name" | "address"> {
  const phoneNote = row.listTexts("phone").join(", ").replaceAll(VALUE_SEPARATOR, ", ");
  const coordinates = row.readCoordinates("latitude", "longitude");
  return {
    name: readName(row),
    address: readAddress(row),
    phoneNote: row.limitText("phone", MAX_PHONE_NOTE_LENGTH, phoneNote) || undefined,
    ...coordinates,
    isPinApproximate: (coordinates && row.readOrKeep("approximate", parseBoolean)) || undefined,
    priority: row.readOrKeep("priority", (cell) => findTermValue(cell, PRIORITIES)),
    magazineRoute: row.readOrKeep("magazineRoute", parseBoolean),
    isArchived: row.readOrKeep("archived", parseBoolean) || undefined,
    ...readScheduleAndStudy(row),
  };
}

/** In a sheet without visits, only the notes distinguish namesakes who have no address or phone. */
function getPersonKey(row: RowReader, fields: Parameters<typeof getCallKey>[0]): string {
  const callId = row.getText("callId");
  if (callId !== "") return [callId, fields.name, fields.address].join("\n");
  const isNameOnly = fields.address === "" && !fields.phoneNote && !row.hasColumn("visitDate");
  return [getCallKey(fields), ...(isNameOnly ? row.listTexts("notes") : [])].join("\n");
}

/** Converts a sheet with a row for each person or visit. Of one person's rows, the last value of a field wins. */
export function createCallConverter(): RowConverter {
  const callsByKey = new Map<string, ImportedCall>();

  function addRow(row: RowReader): void {
    const fields = readCallFields(row);
    const key = getPersonKey(row, fields);
    const previous = callsByKey.get(key);
    if (!previous && fields.name === "" && fields.address === "" && fields.lat === undefined) {
      throw row.createError("missingPerson");
    }

    const visits = readVisits(row);
    const call: CallFields = {
      priority: "medium",
      magazineRoute: false,
      notes: "",
      name: "",
      address: "",
      ...previous?.call,
    };
    Object.assign(call, omitBy(fields, isUndefined));
    if (fields.phoneNote && previous?.call.phoneNote && fields.phoneNote !== previous.call.phoneNote) {
      call.phoneNote = previous.call.phoneNote;
      row.keepCell("phone");
    }
    const emails = row.listTexts("email").flatMap((cell) => cell.split(VALUE_SEPARATOR));
    const newLines = [...row.listTexts("notes"), ...emails, ...row.listKeptLines()].filter(
      (line) => !`\n${call.notes}\n`.includes(`\n${line}\n`),
    );
    call.notes = row.limitText("notes", MAX_CALL_NOTES_LENGTH, [call.notes, ...newLines].filter(Boolean).join("\n"));

    const allVisits = previous?.visits ?? [];
    allVisits.push(...visits);
    callsByKey.set(key, { call, visits: allVisits });
  }

  return { addRow, getResult: () => ({ calls: [...callsByKey.values()] }) };
}
