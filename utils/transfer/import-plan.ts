import type { CalendarNote } from "@/schemas/calendar-note";
import { COLLECTION_NAMES } from "@/schemas/collections";
import type { MonthKey } from "@/schemas/primitives";
import type { Publication } from "@/schemas/publication";
import type { Records } from "@/schemas/records";
import { DEFAULT_CREDIT_CAP_HOURS, type RoleChange } from "@/schemas/report-settings";
import type { Settings } from "@/schemas/settings";
import type { TaskOptions } from "@/types/task";
import { pickChangedFields } from "@/utils/common/changed-fields";
import { calculateMonthTotals } from "@/utils/day-editor/totals";
import { applyRoleChange } from "@/utils/goals/roles";
import { getPublicationCatalog, type GetDisplayedTitle } from "@/utils/publications/publication-catalog";
import { getMonthlyReport } from "@/utils/records/monthly-reports";

import { hasAnswer, type ImportBatch, type ImportedAnswers, type ImportedSettings } from "./import-batch";
import { planCalls, type PlannedCalls } from "./plan-calls";
import { planFigures, planNotes, type PlannedFigures } from "./plan-days";
import { planTerritories, type PlannedTerritories } from "./plan-territories";
import { scaleProgress } from "./slices";
import { createTitleResolver } from "./title-references";

/** What happens to imported figures that conflict with stored ones. */
export const CONFLICT_CHOICES = ["keep", "add"] as const;
export type ConflictChoice = (typeof CONFLICT_CHOICES)[number];

export interface PlanContext {
  generateId: () => string;
  now: Date;
  getDisplayedTitle?: GetDisplayedTitle;
}

/** The part of `batch` that `base` lacks, as records ready to be stored. */
export interface ImportPlan extends PlannedCalls, PlannedTerritories {
  batch: ImportBatch;
  base: Records;
  figures: PlannedFigures[];
  answers: ImportedAnswers[];
  notes: CalendarNote[];
  publications: Publication[];
  settings: ImportedSettings;
}

/** Returns whether the user has entered neither a figure nor an answer for `month`. */
export function isMonthEmpty(records: Records, month: MonthKey): boolean {
  if (hasAnswer(getMonthlyReport(records, month))) return false;
  return Object.values(calculateMonthTotals(records, month)).every((total) => total === 0);
}

/** Puts the imported roles of the months before the user's first role ahead of hers. */
function mergeRoleChanges(storedChanges: RoleChange[], importedChanges: readonly RoleChange[]): RoleChange[] {
  const [firstChange] = storedChanges;
  const earlierChanges = importedChanges.filter(({ month }) => !firstChange || month < firstChange.month);
  if (earlierChanges.length === 0) return storedChanges;
  return [...earlierChanges, ...storedChanges].reduce<RoleChange[]>(
    (changes, change) => applyRoleChange(changes, change, "onward"),
    [],
  );
}

/** Returns the imported settings that the user has not set herself. */
function planSettings(stored: Settings, imported: ImportedSettings): ImportedSettings {
  const { publisherName = "", roleChanges = [], creditCapHours = DEFAULT_CREDIT_CAP_HOURS } = imported;
  return pickChangedFields(stored, {
    ...stored,
    publisherName: stored.publisherName || publisherName,
    roleChanges: mergeRoleChanges(stored.roleChanges, roleChanges),
    creditCapHours: stored.creditCapHours === DEFAULT_CREDIT_CAP_HOURS ? creditCapHours : stored.creditCapHours,
  });
}

export async function planImport(
  base: Records,
  batch: ImportBatch,
  { generateId, now, getDisplayedTitle }: PlanContext,
  options: TaskOptions = {},
): Promise<ImportPlan> {
  const titles = createTitleResolver(getPublicationCatalog(base.publications), generateId, getDisplayedTitle);
  const figureShare = batch.figures.length / (batch.figures.length + batch.calls.length || 1);
  const laterOptions = scaleProgress(options, figureShare, 1);
  return {
    batch,
    base,
    figures: await planFigures(base, batch.figures, titles, scaleProgress(options, 0, figureShare)),
    ...(await planCalls(base, batch.calls, { titles, generateId, now }, laterOptions)),
    ...(await planTerritories(base, batch.territories, generateId, laterOptions)),
    answers: batch.answers.filter(({ month }) => isMonthEmpty(base, month)),
    notes: planNotes(base, batch.notes, generateId),
    publications: titles.newPublications,
    settings: planSettings(base.settings, batch.settings),
  };
}

/** Returns whether `records` still hold everything that `plan` was derived from. */
export function isPlanCurrent({ base }: ImportPlan, records: Records): boolean {
  return base.settings === records.settings && COLLECTION_NAMES.every((name) => base[name] === records[name]);
}

export function listAddedFigures({ figures }: ImportPlan, choice: ConflictChoice): PlannedFigures[] {
  return figures.filter(({ hasConflict, exceedsLimit }) => !exceedsLimit && (choice === "add" || !hasConflict));
}
