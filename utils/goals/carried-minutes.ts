import { sumBy } from "es-toolkit/math/sumBy";

import type { MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import { splitMinutes } from "@/utils/common/duration";
import { listServiceYearMonths } from "@/utils/common/report-period";
import { calculateMonthTotals } from "@/utils/day-editor/totals";

import { getMonthRole, isPioneerRole } from "./roles";

/** A pioneer's whole hours, and the minutes carried between the months of one service year that report hours. */
export interface ReportedHours {
  hours: number;
  carriedMinutes: number;
  sourceMonth: MonthKey | undefined;
  remainderMinutes: number;
  targetMonth: MonthKey | undefined;
}

/** Returns undefined for a month whose role reports no hours. */
export function calculateReportedHours(records: Records, month: MonthKey): ReportedHours | undefined {
  const pioneerMonths = listServiceYearMonths(month).filter((yearMonth) =>
    isPioneerRole(getMonthRole(records.settings.roleChanges, yearMonth).role),
  );
  const monthIndex = pioneerMonths.indexOf(month);
  if (monthIndex === -1) return undefined;

  const getFieldMinutes = (yearMonth: MonthKey): number => calculateMonthTotals(records, yearMonth).minutes;
  const earlierMonths = pioneerMonths.slice(0, monthIndex);
  const carriedMinutes = splitMinutes(sumBy(earlierMonths, getFieldMinutes)).minutes;
  const { hours, minutes: remainderMinutes } = splitMinutes(carriedMinutes + getFieldMinutes(month));
  return {
    hours,
    carriedMinutes,
    sourceMonth: earlierMonths.at(-1),
    remainderMinutes,
    targetMonth: pioneerMonths[monthIndex + 1],
  };
}
