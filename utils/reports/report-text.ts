import { sum } from "es-toolkit/math/sum";

import type { ReportPeriod } from "@/types/report-period";
import { formatDuration } from "@/utils/common/duration";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { getMonthKey } from "@/utils/common/local-date";
import { getServiceYearBounds } from "@/utils/common/report-period";
import type { Translator } from "@/utils/common/translator";
import type { FigureName } from "@/utils/day-editor/day-figures";
import { describeDuration } from "@/utils/day-editor/day-text";

import { isDurationFigure, type DayEdit, type TotalName } from "./report-edit";

export function formatFigure(name: TotalName | FigureName, value: number): string {
  return isDurationFigure(name) ? formatDuration(value) : String(value);
}

export function formatDifference(name: TotalName | FigureName, difference: number): string {
  return (difference < 0 ? "−" : "+") + formatFigure(name, Math.abs(difference));
}

/** Returns `value` for a screen reader, which would read `h:mm` as a time of day. */
export function describeFigureValue(translator: Translator, name: TotalName | FigureName, value: number): string {
  return isDurationFigure(name) ? describeDuration(translator, value) : String(value);
}

/** Returns a phrase such as "Hours +2:00". */
export function describeDifference({ t }: Translator, name: TotalName | FigureName, difference: number): string {
  return `${t(`figures.name.${name}`)} ${formatDifference(name, difference)}`;
}

/** Returns a phrase such as "Hours +2:00 on Jan 3" for `edits` of one figure. */
export function describeDayEdits(translator: Translator, edits: readonly DayEdit[]): string {
  const { t, formatDate } = translator;
  const [firstEdit] = edits;
  if (!firstEdit) throw new RangeError("edits must not be empty");
  const change = describeDifference(translator, firstEdit.figure, sum(edits.map(({ difference }) => difference)));
  return edits.length === 1
    ? t("reports.edit.savedToDay", { change, date: formatDate(firstEdit.date, "shortDate") })
    : t("reports.edit.savedToDays", { change, count: edits.length });
}

export function describePeriod({ formatDate, formatMonth }: Translator, { unit, date }: ReportPeriod): string {
  if (unit !== "year") return capitalizeFirstLetter(formatDate(date, unit === "day" ? "shortFullDate" : "monthYear"));
  const { firstMonth, lastMonth } = getServiceYearBounds(getMonthKey(date));
  return capitalizeFirstLetter(
    [firstMonth, lastMonth].map((month) => formatMonth(month, "shortMonthYear")).join(" – "),
  );
}
