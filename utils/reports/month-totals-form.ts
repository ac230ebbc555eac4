import type { TFunction } from "i18next";
import type { z } from "zod";

import type { MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { formatDuration } from "@/utils/common/duration";
import { getMonthPeriod } from "@/utils/common/report-period";
import { createCountSchema } from "@/utils/day-editor/day-form";
import { calculateTotals, listDayEntries } from "@/utils/day-editor/totals";

import { getMonthTotals, MONTH_TOTAL_NAMES, type MonthTotalName, type MonthTotalsEdit } from "./month-totals";
import { createTotalFieldSchema } from "./report-forms";

/** A text for some cells of the Earlier months table: what was typed, or its error. */
export type CellTexts = Readonly<Record<MonthKey, Partial<Record<MonthTotalName, string>>>>;

/** Returns the stored total as a cell shows it. A total of 0 is empty, so that the user can type without deleting. */
export function formatMonthTotal(records: Records, month: MonthKey, name: MonthTotalName): string {
  const total = getMonthTotals(records, month)[name];
  if (total === 0) return "";
  return name === "bibleStudies" ? String(total) : formatDuration(total);
}

function createCellSchema(
  t: TFunction,
  records: Records,
  month: MonthKey,
  name: MonthTotalName,
): z.ZodType<number, string> {
  if (name === "bibleStudies") return createCountSchema(t);
  const datedMinutes = calculateTotals(listDayEntries(records, [month]))[name];
  return createTotalFieldSchema(t, name, getMonthPeriod(month)).refine(
    (minutes) => minutes >= datedMinutes,
    t("reports.earlierMonths.belowDays", { duration: formatDuration(datedMinutes) }),
  );
}

/** Parses the typed cells of `months`. `edits` holds the totals that differ from the stored ones. */
export function parseMonthTotals(
  t: TFunction,
  records: Records,
  months: readonly MonthKey[],
  typedTexts: CellTexts,
): { edits: MonthTotalsEdit[]; errors: CellTexts } {
  const edits: Record<MonthKey, MonthTotalsEdit> = {};
  const errors: Record<MonthKey, CellTexts[MonthKey]> = {};
  for (const month of months) {
    for (const name of MONTH_TOTAL_NAMES) {
      const text = typedTexts[month]?.[name];
      if (text === undefined) continue;
      const result = createCellSchema(t, records, month, name).safeParse(text);
      if (!result.success) {
        errors[month] = { ...errors[month], [name]: result.error.issues[0]?.message };
      } else if (result.data !== getMonthTotals(records, month)[name]) {
        edits[month] = { ...edits[month], month, [name]: result.data };
      }
    }
  }
  return { edits: Object.values(edits), errors };
}
