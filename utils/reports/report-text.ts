import { sum } from "es-toolkit/math/sum";

import type { MonthKey } from "@/schemas/primitives";
import type { Records } from "@/schemas/records";
import type { ReportPeriod } from "@/types/report-period";
import { formatDuration } from "@/utils/common/duration";
import { capitalizeFirstLetter } from "@/utils/common/formatter";
import { getMonthKey } from "@/utils/common/local-date";
import { getServiceYearBounds } from "@/utils/common/report-period";
import type { Translator } from "@/utils/common/translator";
import { addFigures, ZERO_FIGURES, type FigureName } from "@/utils/day-editor/day-figures";
import { describeDuration, describeFigures } from "@/utils/day-editor/day-text";

import { isDurationFigure, type FigureEdit, type TotalName } from "./report-edit";
import { getUndatedFigures } from "./undated-figures";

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

/** Returns a phrase such as "Hours +2:00 on Jan 3" for `edits` of one total. */
export function describeFigureEdits(translator: Translator, edits: readonly FigureEdit[]): string {
  const { t, formatDate, formatMonth } = translator;
  const [firstEdit] = edits;
  if (!firstEdit) throw new RangeError("edits must not be empty");
  const name = edits.every(({ figure }) => figure === firstEdit.figure) ? firstEdit.figure : "placements";
  const change = describeDifference(translator, name, sum(edits.map(({ difference }) => difference)));
  if ("month" in firstEdit)
    return t("reports.edit.savedToMonth", { change, month: formatMonth(firstEdit.month, "month") });
  const dayCount = new Set(edits.flatMap((edit) => ("date" in edit ? edit.date : []))).size;
  return dayCount === 1
    ? t("reports.edit.savedToDay", { change, date: formatDate(firstEdit.date, "shortDate") })
    : t("reports.edit.savedToDays", { change, count: dayCount });
}

/** Returns a sentence such as "Includes 52:00 on no particular day.", or "" when `months` have no undated figures. */
export function describeUndatedFigures(translator: Translator, records: Records, months: readonly MonthKey[]): string {
  const figures = months.map((month) => getUndatedFigures(records, month)).reduce(addFigures, ZERO_FIGURES);
  const phrases = describeFigures(translator, figures);
  return phrases.length > 0 ? translator.t("reports.undated.note", { figures: phrases.join(", ") }) : "";
}

export function describePeriod({ formatDate, formatMonth }: Translator, { unit, date }: ReportPeriod): string {
  if (unit !== "year") return capitalizeFirstLetter(formatDate(date, unit === "day" ? "shortFullDate" : "monthYear"));
  const { firstMonth, lastMonth } = getServiceYearBounds(getMonthKey(date));
  return capitalizeFirstLetter(
    [firstMonth, lastMonth].map((month) => formatMonth(month, "shortMonthYear")).join(" – "),
  );
}
