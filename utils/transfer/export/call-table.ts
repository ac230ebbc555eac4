import type { Call } from "@/schemas/call";
import type { Records } from "@/schemas/records";
import type { Visit } from "@/schemas/visit";
import type { TaskOptions } from "@/types/task";
import { compareValues } from "@/utils/common/compare-values";
import { normalizeSearchText } from "@/utils/common/search-text";
import { listRetainedCallRecords } from "@/utils/records/call-records";

import { forEachInSlices } from "../slices";
import type { CellWriter, ExportRow, ExportTable } from "./cell-writer";
import { escapeText } from "../spreadsheet/text-escaping";

const FIELDS: ExportTable["fields"] = [
  ...(["name", "address", "phone", "priority", "magazineRoute", "notes"] as const),
  ...(["visitDate", "outcome", "visitNotes", "titles", "dayPart", "visitLesson"] as const),
  ...(["nextVisit", "nextVisitTime", "topic", "repeatWeeks", "remind", "study", "studyTitle", "lesson"] as const),
  ...(["archived", "latitude", "longitude", "approximate", "callId"] as const),
];

function createCallCells(call: Call, writer: CellWriter): ExportRow {
  const { study } = call;
  const { nextVisit, appointment } = study?.pausedSchedule ?? call;
  const details = nextVisit ? appointment : undefined;
  return {
    phone: escapeText(call.phoneNote ?? ""),
    priority: writer.formatValue(call.priority),
    magazineRoute: writer.formatBoolean(call.magazineRoute),
    notes: escapeText(call.notes),
    nextVisit,
    nextVisitTime: details?.time,
    topic: escapeText(details?.topic ?? ""),
    repeatWeeks: details?.intervalWeeks,
    remind: writer.formatBoolean(details?.remind),
    study: study && writer.formatValue(study.pausedSchedule ? "paused" : "yes"),
    studyTitle: writer.formatTitle(study?.publicationId),
    lesson: study?.lesson,
    archived: writer.formatBoolean(call.isArchived),
    latitude: call.lat,
    longitude: call.lng,
    approximate: writer.formatBoolean(call.isPinApproximate),
  };
}

function createVisitCells(visit: Visit, writer: CellWriter): ExportRow {
  return {
    visitDate: visit.date,
    outcome: writer.formatValue(visit.outcome),
    visitNotes: escapeText(visit.notes),
    titles: writer.formatTitles(visit.placements),
    dayPart: writer.formatValue(visit.dayPart),
    visitLesson: visit.lesson,
  };
}

/** Has a row for each visit, by name. A call's first row holds its details, and `callId` tells namesakes apart. */
export async function createCallTable(
  records: Records,
  writer: CellWriter,
  options: TaskOptions,
): Promise<ExportTable> {
  const callRecords = listRetainedCallRecords(records)
    .map((callRecord) => ({ ...callRecord, sortKey: normalizeSearchText(callRecord.call.name) }))
    .sort((left, right) => compareValues(left.sortKey, right.sortKey));
  const rows: ExportRow[] = [];
  let callCount = 0;
  await forEachInSlices(callRecords, options, ({ call, visits }) => {
    const identity = { callId: ++callCount, name: escapeText(call.name), address: escapeText(call.address) };
    const [firstRow, ...laterRows] = [...visits]
      .sort((left, right) => compareValues(left.date, right.date))
      .map((visit) => ({ ...identity, ...createVisitCells(visit, writer) }));
    rows.push({ ...identity, ...createCallCells(call, writer), ...firstRow }, ...laterRows);
  });
  return { fields: FIELDS, rows };
}
