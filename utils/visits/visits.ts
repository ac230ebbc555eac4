import type { CallRecord, Records } from "@/schemas/records";
import type { Visit } from "@/schemas/visit";
import type { Failure, Success } from "@/types/result";
import { toLocalDate } from "@/utils/common/local-date";
import {
  deductEarlierCorrections,
  revertDayCorrection,
  transferContribution,
  type DayCorrection,
} from "@/utils/day-editor/day-corrections";
import { applyDayDeltas, type DatedDelta, type DayLimitFailure } from "@/utils/day-editor/day-entries";
import { negateDelta } from "@/utils/day-editor/day-figures";
import { filterPlacements, hasUnknownPublication } from "@/utils/publications/placements";
import { getPublicationCatalog } from "@/utils/publications/publication-catalog";
import { getCallRecord, NOT_FOUND, putCallRecord } from "@/utils/records/call-records";

import { putVisitWithPlan, reapplyPlanChange, revertPlanChange } from "./plan-changes";
import { getContributionFields, isContributionChanged, type VisitInput } from "./visit-contribution";
import { getLastVisitDate } from "./visit-dates";
import { addVisitReferences, removeVisitReferences } from "./visit-references";

export type VisitKey = Pick<Visit, "id" | "callId">;
export type VisitFailure = DayLimitFailure | Failure<"futureDate" | "earlyNextVisit"> | typeof NOT_FOUND;

/** A deleted visit, with its index and the deltas that restore what its deletion subtracted. */
interface RemovedVisit {
  visit: Visit;
  index: number;
  inverseDeltas: DatedDelta[];
  /** The part of its contribution that passed to other visits. */
  correction: DayCorrection;
}

function putVisits(records: Records, { call, visits }: CallRecord, now: Date): Records {
  return putCallRecord(records, {
    call: { ...call, lastVisit: getLastVisitDate(visits), updatedAt: now.toISOString() },
    visits,
  });
}

function listReversalDeltas(visit: Visit | undefined): DatedDelta[] {
  return visit?.contribution ? [{ date: visit.date, delta: negateDelta(visit.contribution) }] : [];
}

function findEntryDate(records: Records, { id, callId }: VisitKey): Visit["dayEntryDate"] {
  return getCallRecord(records, callId)?.visits.find((visit) => visit.id === id)?.dayEntryDate;
}

/** Adds the visit `key`, or edits it when it exists, and updates its call, its day and its month. */
export function putVisit(
  storedRecords: Records,
  key: VisitKey,
  input: VisitInput,
  now: Date,
): Success<{ records: Records }> | VisitFailure {
  const records = [findEntryDate(storedRecords, key), input.date].reduce(deductEarlierCorrections, storedRecords);
  const callRecord = getCallRecord(records, key.callId);
  if (!callRecord) return NOT_FOUND;
  const storedVisit = callRecord.visits.find(({ id }) => id === key.id);
  if (input.date > toLocalDate(now) && input.date !== storedVisit?.date) return { ok: false, reason: "futureDate" };
  if (input.nextVisit && input.nextVisit < input.date) return { ok: false, reason: "earlyNextVisit" };

  const catalog = getPublicationCatalog(records.publications);
  const isRecounted = isContributionChanged(input, storedVisit);
  const visit: Visit = {
    ...storedVisit,
    id: key.id,
    callId: key.callId,
    date: input.date,
    outcome: input.outcome,
    notes: input.notes,
    dayPart: input.outcome === "notAtHome" ? input.dayPart : undefined,
    lesson: input.outcome === "study" ? input.lesson : undefined,
    placements: filterPlacements(input.placements, catalog),
    ...(isRecounted && getContributionFields(input, catalog, storedVisit)),
  };
  let updatedRecords = putVisits(records, putVisitWithPlan(callRecord, visit, input), now);
  if (!isRecounted) return { ok: true, records: updatedRecords };

  if (storedVisit) updatedRecords = removeVisitReferences(updatedRecords, storedVisit);
  updatedRecords = addVisitReferences(updatedRecords, visit);
  const deltas = [...listReversalDeltas(storedVisit), { date: visit.date, delta: visit.contribution ?? {} }];
  const result = applyDayDeltas(updatedRecords, deltas, now);
  return result.ok && storedVisit ? transferContribution(result.records, storedVisit, visit, now) : result;
}

/** Deletes the visit `key`, reverses what it changed in its call, and subtracts its contribution from its day, never below 0. */
export function removeVisit(
  storedRecords: Records,
  key: VisitKey,
  now: Date,
): Success<{ records: Records } & RemovedVisit> | VisitFailure {
  const records = deductEarlierCorrections(storedRecords, findEntryDate(storedRecords, key));
  const callRecord = getCallRecord(records, key.callId);
  const visit = callRecord?.visits.find(({ id }) => id === key.id);
  if (!callRecord || !visit) return NOT_FOUND;

  const { call, visits } = revertPlanChange(callRecord, visit);
  const remainingVisits = visits.filter(({ id }) => id !== visit.id);
  const updatedRecords = removeVisitReferences(putVisits(records, { call, visits: remainingVisits }, now), visit);
  const result = applyDayDeltas(updatedRecords, listReversalDeltas(visit), now);
  if (!result.ok) return result;
  const transfer = transferContribution(result.records, visit, undefined, now);
  return transfer.ok ? { ...result, ...transfer, visit, index: callRecord.visits.indexOf(visit) } : transfer;
}

/** Reverses `removeVisit`, unless its call or one of its publications has been deleted since. */
export function restoreVisit(
  records: Records,
  { visit, index, inverseDeltas, correction }: RemovedVisit,
  now: Date,
): Success<{ records: Records }> | VisitFailure {
  const callRecord = getCallRecord(records, visit.callId);
  const catalog = getPublicationCatalog(records.publications);
  if (!callRecord || hasUnknownPublication(visit.placements, catalog)) return NOT_FOUND;
  const otherVisits = callRecord.visits.filter(({ id }) => id !== visit.id);
  const visits = [...otherVisits.slice(0, index), visit, ...otherVisits.slice(index)];
  const updatedRecords = putVisits(records, reapplyPlanChange({ ...callRecord, visits }, visit), now);
  const result = applyDayDeltas(addVisitReferences(updatedRecords, visit), inverseDeltas, now);
  return result.ok ? revertDayCorrection(result.records, correction, now) : result;
}
