import type { DayEntry } from "@/schemas/day-entry";
import type { LocalDate, MonthKey } from "@/schemas/primitives";
import type { MonthRecords, Records } from "@/schemas/records";
import { getMonthKey, getYearKey } from "@/utils/common/local-date";

export const EMPTY_MONTH_RECORDS: MonthRecords = { dayEntries: {}, notes: [], callLinks: [], studiedCalls: [] };

export function getMonthRecords({ years }: Pick<Records, "years">, month: MonthKey): MonthRecords {
  return years[getYearKey(month)]?.[month] ?? EMPTY_MONTH_RECORDS;
}

/** Returns every stored month, in no particular order. */
export function listMonthRecords({ years }: Pick<Records, "years">): [MonthKey, MonthRecords][] {
  return Object.values(years).flatMap((months) => Object.entries(months));
}

/** Returns `records` with the fields that `update` returns merged into `month`. */
export function updateMonthRecords(
  records: Records,
  month: MonthKey,
  update: (monthRecords: MonthRecords) => Partial<MonthRecords>,
): Records {
  const year = getYearKey(month);
  const monthRecords = getMonthRecords(records, month);
  const months = { ...records.years[year], [month]: { ...monthRecords, ...update(monthRecords) } };
  return { ...records, years: { ...records.years, [year]: months } };
}

export function getDayEntry(records: Pick<Records, "years">, date: LocalDate): DayEntry | undefined {
  return getMonthRecords(records, getMonthKey(date)).dayEntries[date];
}
