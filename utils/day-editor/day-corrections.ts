import type { DayDelta } from "@/schemas/day-entry";
import type { LocalDate } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { StudiedCall, Visit } from "@/schemas/visit";
import type { Success } from "@/types/result";
import { getMonthKey } from "@/utils/common/local-date";
import { listGroup, listRecords, putRecord, removeRecord } from "@/utils/records/collections";

import { createContributionFields, listContributingVisits, sumContributions } from "./day-contributions";
import { applyDayDeltas, getDayFigures, type DatedDelta, type DayLimitFailure } from "./day-entries";
import { addFigures, diffFigures, hasNonZeroFigure, minFigures, negateDelta, subtractFigures } from "./day-figures";

interface VisitChange {
  before: Visit;
  after: Visit;
}

/** Everything that `revertDayCorrection` needs. */
export interface DayCorrection {
  inverseDeltas: DatedDelta[];
  visitChanges: VisitChange[];
  /** The removed studies whose visit no longer exists. */
  studiedCalls: StudiedCall[];
}

type CorrectionResult = Success<{ records: Records; correction: DayCorrection }> | DayLimitFailure;

/** Stores `visit`, and keeps its studied call exactly while it adds a study. */
function putCorrectedVisit(records: Records, visit: Visit): Records {
  const studiedCall = { date: visit.date, callId: visit.callId, visitId: visit.id };
  const updateStudiedCalls = visit.contribution?.studies ? putRecord : removeRecord;
  return updateStudiedCalls(putRecord(records, "visits", visit), "studiedCalls", studiedCall);
}

function applyVisitChanges(records: Records, visitChanges: readonly VisitChange[]): Records {
  return visitChanges.map(({ after }) => after).reduce(putCorrectedVisit, records);
}

/** Moves the signed `amounts` from the visit's contribution to its deduction. */
function deductFromVisit(visit: Visit, amounts: DayDelta): VisitChange {
  const contribution = subtractFigures(visit.contribution ?? {}, amounts);
  const deduction = addFigures(visit.deduction ?? {}, amounts);
  return { before: visit, after: { ...visit, ...createContributionFields(visit.date, contribution, deduction) } };
}

/** Takes `total` from `visits` in their order, at most `getLimit(visit)` from each. Returns the amounts of each. */
function allocateFigures(
  total: DayDelta,
  visits: readonly Visit[],
  getLimit: (visit: Visit) => DayDelta | undefined,
): { visit: Visit; amounts: DayDelta }[] {
  let remaining = total;
  return visits.map((visit) => {
    const amounts = minFigures(remaining, getLimit(visit) ?? {});
    remaining = subtractFigures(remaining, amounts);
    return { visit, amounts };
  });
}

/** Returns the changes after which the visits and the studied calls of `date` claim no more than the day holds. */
function fitVisitsToDay(records: Records, date: LocalDate): Omit<DayCorrection, "inverseDeltas"> {
  const figures = getDayFigures(records, date);
  const visits = listContributingVisits(records, date);
  const contributed = sumContributions(visits);
  const excess = subtractFigures(contributed, figures);
  const allocations = hasNonZeroFigure(excess)
    ? allocateFigures(excess, [...visits].reverse(), (visit) => visit.contribution)
    : [];
  const orphanedStudies = listGroup(records, "studiedCalls", getMonthKey(date)).filter(
    (studiedCall) => studiedCall.date === date && !visits.some(({ id }) => id === studiedCall.visitId),
  );
  return {
    visitChanges: allocations.map(({ visit, amounts }) => deductFromVisit(visit, amounts)),
    studiedCalls: orphanedStudies.slice(Math.max(0, figures.studies - contributed.studies)),
  };
}

/** Version 1.0 lowered a day by hand without lowering what its visits added. This does so for `date`. */
export function deductEarlierCorrections(records: Records, date: LocalDate | undefined): Records {
  return date ? applyVisitChanges(records, fitVisitsToDay(records, date).visitChanges) : records;
}

function isCountLowered({ delta }: DatedDelta): boolean {
  return hasNonZeroFigure({ ...subtractFigures({}, delta), minutes: 0, creditMinutes: 0 });
}

/** Applies `deltas` that the user entered by hand. A count lowered below what visits added lowers their contributions. */
export function correctDays(records: Records, deltas: readonly DatedDelta[], now: Date): CorrectionResult {
  const result = applyDayDeltas(records, deltas, now);
  if (!result.ok) return result;

  const loweredDates = new Set(deltas.filter(isCountLowered).map(({ date }) => date));
  const dayChanges = [...loweredDates].map((date) => fitVisitsToDay(result.records, date));
  const visitChanges = dayChanges.flatMap((changes) => changes.visitChanges);
  const studiedCalls = dayChanges.flatMap((changes) => changes.studiedCalls);
  return {
    ok: true,
    records: studiedCalls.reduce(
      (updated, studiedCall) => removeRecord(updated, "studiedCalls", studiedCall),
      applyVisitChanges(result.records, visitChanges),
    ),
    correction: { inverseDeltas: result.inverseDeltas, visitChanges, studiedCalls },
  };
}

/**
 * Passes what `previousVisit` no longer adds to the visits that were lowered along with it, because a correction by
 * hand does not say which of them was wrong. `records` already lack those amounts. `visit` is undefined once deleted.
 */
export function transferContribution(
  records: Records,
  previousVisit: Visit,
  visit: Visit | undefined,
  now: Date,
): CorrectionResult {
  const { id, date, contribution = {}, deduction } = previousVisit;
  const releasedFigures = subtractFigures(contribution, (visit?.date === date && visit.contribution) || {});
  const receivers = deduction
    ? listRecords(records.visits).filter((other) => other.date === date && other.id !== id)
    : [];
  const allocations = allocateFigures(releasedFigures, receivers, (receiver) => receiver.deduction).filter(
    ({ amounts }) => hasNonZeroFigure(amounts),
  );
  const visitChanges = allocations.map(({ visit: receiver, amounts }) =>
    deductFromVisit(receiver, negateDelta(amounts)),
  );
  const deltas = allocations.map(({ amounts }) => ({ date, delta: amounts }));
  const result = applyDayDeltas(applyVisitChanges(records, visitChanges), deltas, now);
  if (!result.ok) return result;
  const correction = { inverseDeltas: result.inverseDeltas, visitChanges, studiedCalls: [] };
  return { ok: true, records: result.records, correction };
}

/** Reverses `correction` on top of later writes, except the share of visits that were recounted or deleted since. */
export function revertDayCorrection(records: Records, correction: DayCorrection, now: Date): CorrectionResult {
  let updatedRecords = correction.studiedCalls.reduce(
    (updated, studiedCall) => putRecord(updated, "studiedCalls", studiedCall),
    records,
  );
  const deltas = [...correction.inverseDeltas];
  for (const { before, after } of correction.visitChanges) {
    const visit = listGroup(records, "visits", after.callId).find(({ id }) => id === after.id);
    if (visit && visit.contribution === after.contribution && visit.deduction === after.deduction) {
      const { contribution, dayEntryDate, deduction } = before;
      updatedRecords = putCorrectedVisit(updatedRecords, { ...visit, contribution, dayEntryDate, deduction });
    } else {
      const share = diffFigures(before.contribution ?? {}, after.contribution ?? {});
      deltas.push({ date: before.date, delta: share });
    }
  }
  return correctDays(updatedRecords, deltas, now);
}
