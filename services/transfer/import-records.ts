import type { Failure, Success, Undo, WriteFailure } from "@/types/result";
import type { TaskOptions } from "@/types/task";
import { toLocalDate } from "@/utils/common/local-date";
import type { GetDisplayedTitle } from "@/utils/publications/publication-catalog";
import { applyImport } from "@/utils/transfer/apply-import";
import type { ImportBatch } from "@/utils/transfer/import-batch";
import { isPlanCurrent, planImport, type ConflictChoice, type ImportPlan } from "@/utils/transfer/import-plan";
import { revertImport } from "@/utils/transfer/revert-import";
import { scaleProgress } from "@/utils/transfer/slices";
import { convertSheet, type SheetResult } from "@/utils/transfer/spreadsheet/convert-sheet";
import { convertWitnessWork } from "@/utils/transfer/witnesswork/convert-backup";

import type { ServiceContext } from "../service-context";
import type { ImportSource } from "./import-source";

/** The part of a preview's progress that conversion takes. */
const CONVERSION_SHARE = 0.75;

export type UnlockedSource = Exclude<ImportSource, { kind: "locked" }>;
export type PreviewResult = Success<{ plan: ImportPlan; ambiguousCell?: string }> | Extract<SheetResult, { ok: false }>;
export type CompletedImport = Success<{ plan: ImportPlan; undo: Undo }>;

interface ImportOptions extends TaskOptions {
  getDisplayedTitle?: GetDisplayedTitle;
}

function planBatch(context: ServiceContext, batch: ImportBatch, options: ImportOptions): Promise<ImportPlan> {
  const { generateId, clock } = context.adapters;
  const planContext = { generateId, now: clock.getNow(), getDisplayedTitle: options.getDisplayedTitle };
  return planImport(context.recordStore.getState(), batch, planContext, options);
}

/** Converts `source` and compares it with the stored records. It stores nothing. */
export async function previewImport(
  context: ServiceContext,
  source: UnlockedSource,
  options: ImportOptions = {},
): Promise<PreviewResult> {
  const conversionOptions = scaleProgress(options, 0, CONVERSION_SHARE);
  const today = toLocalDate(context.adapters.clock.getNow());
  const result: SheetResult =
    source.kind === "sheet"
      ? await convertSheet(source, today, conversionOptions)
      : { ok: true, batch: await convertWitnessWork(source.backup, today, conversionOptions) };
  if (!result.ok) return result;
  const plan = await planBatch(context, result.batch, { ...options, ...scaleProgress(options, CONVERSION_SHARE, 1) });
  return { ok: true, plan, ambiguousCell: result.ambiguousCell };
}

/** Stores `plan` in one commit. If the records have changed since the preview, it plans the same batch again first. */
export async function importRecords(
  context: ServiceContext,
  plan: ImportPlan,
  choice: ConflictChoice,
  options: ImportOptions = {},
): Promise<CompletedImport | WriteFailure> {
  const { adapters, recordStore } = context;
  const stalePlan: Failure<"stalePlan"> = { ok: false, reason: "stalePlan" };
  const result = await recordStore.commitChange((records) =>
    isPlanCurrent(plan, records)
      ? { ok: true as const, ...applyImport(records, plan, choice, adapters.clock.getNow()) }
      : stalePlan,
  );
  if (!result.ok) {
    if (result.reason === "writeFailed") return result;
    return importRecords(context, await planBatch(context, plan.batch, options), choice, options);
  }
  const undo: Undo = () =>
    recordStore.commitChange((records) => ({
      ok: true,
      records: revertImport(records, result.appliedImport, adapters.clock.getNow()),
    }));
  return { ok: true, plan, undo };
}
