import type { CallRecord, Records } from "@/schemas/records";
import type { Visit } from "@/schemas/visit";
import type { Failure, Success } from "@/types/result";
import { toLocalDate } from "@/utils/common/local-date";
import { upsertById } from "@/utils/common/upsert-by-id";
import { applyDayDeltas, type DatedDelta, type DayLimitFailure } from "@/utils/day-editor/day-entries";
import { negateDelta } from "@/utils/day-editor/day-figures";
import { filterPlacements, hasUnknownPublication } from "@/utils/publications/placements";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";
import { getCallRecord, NOT_FOUND, putCallRecord } from "@/utils/records/call-records";

import { getContributionFields, isContributionChanged, type VisitInput } from "./visit-contribution";
import { getLastVisitDate, resolveNextVisit } from "./visit-dates";
import { addVisitReferences, removeVisitReferences } from "./visit-references";

export type VisitKey = Pick<Visit, "id" | "callId">;
export type VisitFailure = DayLimitFailure | Failure<"futureDate"> | typeof NOT_FOUND;

/** A deleted visit, with the deltas that restore what its deletion subtracted. */
interface RemovedVisit {
  visit: Visit;
  inverseDeltas: DatedDelta[];
}

function putVisits(records: Records, { call }: Pick<CallRecord, "call">, visits: readonly Visit[], now: Date): Records {
  return putCallRecord(records, {
    call: { ...call, lastVisit: getLastVisitDate(visits), updatedAt: now.toISOString() },
    visits,
  });
}

function listReversalDeltas(visit: Visit | undefined): DatedDelta[] {
  return visit?.contribution ? [{ date: visit.date, delta: negateDelta(visit.contribution) }] : [];
}

/** Adds the visit `key`, or edits it when it exists, and updates its call, its day and its month. */
export function putVisit(
  records: Records,
  key: VisitKey,
  input: VisitInput,
  now: Date,
): Success<{ records: Records }> | VisitFailure {
  const callRecord = getCallRecord(records, key.callId);
  if (!callRecord) return NOT_FOUND;
  const storedVisit = callRecord.visits.find(({ id }) => id === key.id);
  if (input.date > toLocalDate(now) && input.date !== storedVisit?.date) return { ok: false, reason: "futureDate" };

  const catalog = getPublicationCatalog(records.publications);
  const isRecounted = isContributionChanged(input, storedVisit);
  const visit: Visit = {
    ...storedVisit,
    id: key.id,
    callId: key.callId,
    date: input.date,
    outcome: input.outcome,
    notes: input.notes,
    placements: filterPlacements(input.placements, catalog),
    ...(isRecounted && getContributionFields(input, catalog)),
  };
  const call = { ...callRecord.call, nextVisit: resolveNextVisit(callRecord, key.id, input) };
  let updatedRecords = putVisits(records, { call }, upsertById(callRecord.visits, visit), now);
  if (!isRecounted) return { ok: true, records: updatedRecords };

  if (storedVisit) updatedRecords = removeVisitReferences(updatedRecords, storedVisit);
  updatedRecords = addVisitReferences(updatedRecords, visit);
  return applyDayDeltas(
    updatedRecords,
    [...listReversalDeltas(storedVisit), { date: visit.date, delta: visit.contribution ?? {} }],
    now,
  );
}

/** Deletes the visit `key` and subtracts its contribution from its day, never below 0. */
export function removeVisit(
  records: Records,
  key: VisitKey,
  now: Date,
): Success<{ records: Records } & RemovedVisit> | VisitFailure {
  const callRecord = getCallRecord(records, key.callId);
  const visit = callRecord?.visits.find(({ id }) => id === key.id);
  if (!callRecord || !visit) return NOT_FOUND;

  const remainingVisits = callRecord.visits.filter((other) => other !== visit);
  const updatedRecords = removeVisitReferences(putVisits(records, callRecord, remainingVisits, now), visit);
  const result = applyDayDeltas(updatedRecords, listReversalDeltas(visit), now);
  return result.ok ? { ...result, visit } : result;
}

/** Reverses `removeVisit`, unless its call or one of its publications has been deleted since. */
export function restoreVisit(
  records: Records,
  { visit, inverseDeltas }: RemovedVisit,
  now: Date,
): Success<{ records: Records }> | VisitFailure {
  const callRecord = getCallRecord(records, visit.callId);
  const catalog = getPublicationCatalog(records.publications);
  if (!callRecord || hasUnknownPublication(visit.placements, catalog)) return NOT_FOUND;
  const updatedRecords = putVisits(records, callRecord, upsertById(callRecord.visits, visit), now);
  return applyDayDeltas(addVisitReferences(updatedRecords, visit), inverseDeltas, now);
}
