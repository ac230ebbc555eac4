import { partition } from "es-toolkit/array/partition";

import type { MonthlyReport } from "@/schemas/monthly-report";
import type { Records } from "@/schemas/records";
import { pickChangedFields } from "@/utils/common/changed-fields";
import { hasNonZeroFigure, subtractFigures } from "@/utils/day-editor/day-figures";
import { listGroup, listRecords } from "@/utils/records/collections";
import { getMonthlyReport } from "@/utils/records/monthly-reports";
import { isReferenced } from "@/utils/records/references";

import { combineDays, listExtendedCallIds, updateLastVisits, type AppliedImport } from "./apply-import";
import { changeRecords } from "./bulk-changes";
import type { ImportPlan } from "./import-plan";

/** Returns `current` with the values of `before` in each field that still has its value of `after`. */
function revertFields<Item extends object>(current: Item, before: Item, after: Item): Item {
  const inverseEntries = Object.entries(pickChangedFields(after, before)).filter(
    ([name]) => current[name as keyof Item] === after[name as keyof Item],
  );
  return { ...current, ...Object.fromEntries(inverseEntries) };
}

function isReportEmpty({ month: _month, comments, ...otherFields }: MonthlyReport): boolean {
  return comments === "" && Object.values(otherFields).every((value) => value === undefined);
}

function revertReports(records: Records, { plan, addedFigures, reports }: AppliedImport): Records {
  const figuresByPeriod = new Map(addedFigures.map(({ period, figures }) => [period, figures]));
  const revertedReports = reports.map((report) => {
    const current = getMonthlyReport(records, report.month);
    const undatedFigures = subtractFigures(current.undatedFigures ?? {}, figuresByPeriod.get(report.month) ?? {});
    return {
      ...revertFields(current, getMonthlyReport(plan.base, report.month), report),
      undatedFigures: hasNonZeroFigure(undatedFigures) ? undatedFigures : undefined,
    };
  });
  const [removedItems, putItems] = partition(revertedReports, isReportEmpty);
  return changeRecords(records, "monthlyReports", { putItems, removedItems });
}

/** An imported call stays when the user has since visited or linked it. */
function revertCalls(records: Records, plan: ImportPlan): Records {
  let updated = changeRecords(records, "visits", { removedItems: plan.visits });
  updated = changeRecords(updated, "studiedCalls", { removedItems: plan.studiedCalls });
  const usedCallIds = new Set(
    [...listRecords(updated.visits), ...listRecords(updated.callLinks)].map(({ callId }) => callId),
  );
  const [keptCalls, removedItems] = partition(plan.calls, ({ id }) => usedCallIds.has(id));
  updated = changeRecords(updated, "calls", { removedItems });
  return updateLastVisits(updated, [...listExtendedCallIds(plan), ...keptCalls.map(({ id }) => id)]);
}

/** An imported door stays when the user has since changed it, and with it its street and territory. */
function revertTerritories(records: Records, plan: ImportPlan): Records {
  const storedDoors = new Set(listRecords(records.doors));
  const withoutDoors = changeRecords(records, "doors", {
    removedItems: plan.doors.filter((door) => storedDoors.has(door)),
  });
  const usedStreetIds = new Set(listRecords(withoutDoors.doors).map(({ streetId }) => streetId));
  const withoutStreets = changeRecords(withoutDoors, "streets", {
    removedItems: plan.streets.filter(({ id }) => !usedStreetIds.has(id)),
  });
  return changeRecords(withoutStreets, "territories", {
    removedItems: plan.territories.filter(({ id }) => listGroup(withoutStreets, "streets", id).length === 0),
  });
}

/** Takes an import back out of `records`, and keeps the changes made since. */
export function revertImport(records: Records, appliedImport: AppliedImport, now: Date): Records {
  const { plan, addedFigures } = appliedImport;
  let updated = combineDays(records, addedFigures, subtractFigures, now);
  updated = revertReports(updated, appliedImport);
  updated = changeRecords(updated, "notes", { removedItems: plan.notes });
  updated = revertTerritories(revertCalls(updated, plan), plan);
  const unusedPublications = plan.publications.filter(({ id }) => !isReferenced(updated, "publications", id));
  return {
    ...changeRecords(updated, "publications", { removedItems: unusedPublications }),
    settings: revertFields(records.settings, plan.base.settings, { ...plan.base.settings, ...plan.settings }),
  };
}
