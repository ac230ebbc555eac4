import { applyDayDeltas } from "@/utils/day-editor/day-entries";
import { putNote } from "@/utils/notes/notes";
import { putCallRecord } from "@/utils/records/call-records";
import { addRecords } from "@/utils/records/collections";
import { EMPTY_RECORDS } from "@/utils/records/empty-records";
import { putVisit } from "@/utils/visits/visits";

import { NOW, TODAY } from "./test-context";

const TIMESTAMP = "2027-01-01T12:00:00.000Z";

export const CALL_ID = "call-1";

export function createCallFixture(overrides = {}) {
  return {
    id: CALL_ID,
    name: "Nadia Haddad",
    address: "7 Orchard Lane",
    priority: "medium",
    magazineRoute: false,
    notes: "",
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deleted: false,
    ...overrides,
  };
}

export function createVisitInput(overrides = {}) {
  return { date: TODAY, outcome: "returnVisit", notes: "", placements: {}, countAsReturnVisit: true, ...overrides };
}

export function createNoteFixture(overrides = {}) {
  return { id: "note-1", date: TODAY, text: "Study with Nadia", remind: false, ...overrides };
}

export function createPublicationFixture(overrides = {}) {
  return { id: "custom-1", kind: "book", title: "Sample Study Guide", builtIn: false, hidden: false, ...overrides };
}

/** `days` maps dates to figures. Each of `visits` is a partial visit input, for `CALL_ID` unless it has a `callId`. */
export function createRecordsFixture({
  days = {},
  notes = [],
  calls = [],
  visits = [],
  publications = [],
  settings = {},
  baseRecords = EMPTY_RECORDS,
} = {}) {
  const now = new Date(NOW);
  let records = {
    ...addRecords(baseRecords, "publications", publications),
    settings: { ...EMPTY_RECORDS.settings, ...settings },
  };
  records = applyDayDeltas(
    records,
    Object.entries(days).map(([date, delta]) => ({ date, delta })),
    now,
  ).records;
  records = notes.reduce(putNote, records);
  for (const call of calls) records = putCallRecord(records, { call, visits: [] });
  visits.forEach(({ callId = CALL_ID, ...input }, index) => {
    records = putVisit(records, { id: `visit-${index + 1}`, callId }, createVisitInput(input), now).records;
  });
  return records;
}
