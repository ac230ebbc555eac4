import { sumBy } from "es-toolkit/math/sumBy";

import type { LocalDate, MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { Weekday } from "@/types/adapters/device";
import type { ReportPeriod } from "@/types/report-period";
import { getMonthKey, listMonthDates, listWeekDates } from "@/utils/common/local-date";
import { getMonthPeriod, listPeriodMonths } from "@/utils/common/report-period";
import { getDayFigures } from "@/utils/day-editor/day-entries";
import { calculateMonthTotals } from "@/utils/day-editor/totals";
import { getRemainingPlanMinutes } from "@/utils/plan/day-plan";

import { getUndatedFigures } from "./undated-figures";

export interface ChartBar {
  period: ReportPeriod;
  minutes: number;
  /** The part of `minutes` that belongs to no day. */
  undatedMinutes: number;
  /** The planned time that is still ahead. It is not part of `minutes`. */
  plannedMinutes: number;
}

function createDayBar(records: Records, date: LocalDate, today: LocalDate): ChartBar {
  return {
    period: { unit: "day", date },
    minutes: getDayFigures(records, date).minutes,
    undatedMinutes: 0,
    plannedMinutes: getRemainingPlanMinutes(records, date, today),
  };
}

function createMonthBar(records: Records, month: MonthKey, today: LocalDate): ChartBar {
  return {
    period: getMonthPeriod(month),
    minutes: calculateMonthTotals(records, month).minutes,
    undatedMinutes: getUndatedFigures(records, month).minutes,
    plannedMinutes: sumBy(listMonthDates(month), (date) => getRemainingPlanMinutes(records, date, today)),
  };
}

/** Returns one bar for each month of a year, each day of a month, or each day of a day's week. */
export function listChartBars(
  records: Records,
  period: ReportPeriod,
  firstWeekday: Weekday,
  today: LocalDate,
): ChartBar[] {
  if (period.unit === "year") return listPeriodMonths(period).map((month) => createMonthBar(records, month, today));
  const dates =
    period.unit === "month" ? listMonthDates(getMonthKey(period.date)) : listWeekDates(period.date, firstWeekday);
  return dates.map((date) => createDayBar(records, date, today));
}
