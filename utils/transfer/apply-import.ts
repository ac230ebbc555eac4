import { groupBy } from "es-toolkit/array/groupBy";
import { partition } from "es-toolkit/array/partition";
import { union } from "es-toolkit/array/union";

import type { DayDelta, DayFigures } from "@/schemas/day-entry";
import type { MonthlyReport } from "@/schemas/monthly-report";
import type { MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { getMonthKey, toLocalDate } from "@/utils/common/local-date";
import { getDayFigures } from "@/utils/day-editor/day-entries";
import { addFigures, hasNonZeroFigure } from "@/utils/day-editor/day-figures";
import { addRecords, listGroup } from "@/utils/records/collections";
import { getMonthlyReport } from "@/utils/records/monthly-reports";
import { isReferenced } from "@/utils/records/references";
import { getLastVisitDate } from "@/utils/visits/visit-dates";

import { changeRecords } from "./bulk-changes";
import { isMonthKey, type ImportedFigures } from "./import-batch";
import { isMonthEmpty, listAddedFigures, type ConflictChoice, type ImportPlan } from "./import-plan";
import { getFingerprint, getPeriodFigures } from "./plan-days";

/** What `revertImport` needs. */
export interface AppliedImport {
  plan: ImportPlan;
  addedFigures: ImportedFigures[];
  reports: MonthlyReport[];
}

/** Combines each dated entry of `importedFigures` with its stored day. A day whose figures are all 0 has no entry. */
export function combineDays(
  records: Records,
  importedFigures: readonly ImportedFigures[],
  combine: (storedFigures: DayDelta, figures: DayDelta) => DayFigures,
  now: Date,
): Records {
  const updatedAt = now.toISOString();
  const entries = importedFigures
    .filter(({ period }) => !isMonthKey(period))
    .map(({ period: date, figures }) => ({
      id: date,
      date,
      ...combine(getDayFigures(records, date), figures),
      updatedAt,
    }));
  const [putItems, removedItems] = partition(entries, hasNonZeroFigure);
  return changeRecords(records, "days", { putItems, removedItems });
}

/** Derives `lastVisit` again for each of `callIds`. */
export function updateLastVisits(records: Records, callIds: Iterable<string>): Records {
  const putItems = [...callIds]
    .flatMap((callId) => listGroup(records, "calls", callId))
    .map((call) => ({ ...call, lastVisit: getLastVisitDate(listGroup(records, "visits", call.id)) }));
  return changeRecords(records, "calls", { putItems });
}

/** Returns the ids of the calls that existed before `plan` and get a visit from it. */
export function listExtendedCallIds({ calls, visits }: ImportPlan): string[] {
  const addedCallIds = new Set(calls.map(({ id }) => id));
  return [...new Set(visits.map(({ callId }) => callId))].filter((callId) => !addedCallIds.has(callId));
}

function addToReport(records: Records, report: MonthlyReport, imported: ImportedFigures): MonthlyReport {
  const { period, figures, creditLabel } = imported;
  const storedFigures = getPeriodFigures(records, period);
  const updated = { ...report };
  if (isMonthKey(period)) updated.undatedFigures = addFigures(storedFigures, figures);
  if (creditLabel !== "" && storedFigures.creditMinutes === 0) {
    updated.creditLabels = { ...report.creditLabels, [period]: creditLabel };
  }
  updated.importFingerprints = union(report.importFingerprints ?? [], [getFingerprint(period, figures)]);
  return updated;
}

/** Returns the new report of each month that `addedFigures` or the answers of `plan` concern. */
function createReports(plan: ImportPlan, addedFigures: ImportedFigures[], currentMonth: MonthKey): MonthlyReport[] {
  const figuresByMonth = groupBy(addedFigures, ({ period }) => getMonthKey(period));
  const answersByMonth = Object.fromEntries(plan.answers.map((answers) => [answers.month, answers]));
  return Object.keys({ ...figuresByMonth, ...answersByMonth }).map((month) => {
    const report: MonthlyReport = { ...getMonthlyReport(plan.base, month), ...answersByMonth[month] };
    // The current month, and one that the user has kept here, can still be submitted.
    if (month < currentMonth && isMonthEmpty(plan.base, month)) report.isImported = true;
    return (figuresByMonth[month] ?? []).reduce((updated, figures) => addToReport(plan.base, updated, figures), report);
  });
}

/** Adds `plan` to `records`, for which it must be current, in time proportional to its size. */
export function applyImport(
  records: Records,
  plan: ImportPlan,
  choice: ConflictChoice,
  now: Date,
): { records: Records; appliedImport: AppliedImport } {
  const addedFigures = listAddedFigures(plan, choice);
  const reports = createReports(plan, addedFigures, getMonthKey(toLocalDate(now)));
  let updated = combineDays(records, addedFigures, addFigures, now);
  updated = changeRecords(updated, "monthlyReports", { putItems: reports });
  for (const name of ["notes", "calls", "visits", "studiedCalls", "territories", "streets", "doors"] as const) {
    updated = addRecords(updated, name, plan[name]);
  }
  updated = updateLastVisits(updated, listExtendedCallIds(plan));
  const usedPublications = plan.publications.filter(({ id }) => isReferenced(updated, "publications", id));
  return {
    records: {
      ...addRecords(updated, "publications", usedPublications),
      settings: { ...records.settings, ...plan.settings },
    },
    appliedImport: { plan, addedFigures, reports },
  };
}
